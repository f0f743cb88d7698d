/** Where the app runs. */
export interface Host {
  /** A browser always talks to the server that served it; a phone is told which. */
  fixedServerUrl?: string;
  suggestedServerUrl: string;
  /** Says why the app cannot run here, if it cannot. */
  claim(): Promise<'otherTab' | 'insecure' | undefined>;
  /** False where the system would refuse to talk to this address. */
  allowsAddress(url: string): boolean;
  /** Clears the address bar, so that the next sign-in lands on Home. */
  forgetScreen?(): void;
  /** Opens the app's page in the system settings. A browser has none. */
  openSettings?(): Promise<void>;
}
