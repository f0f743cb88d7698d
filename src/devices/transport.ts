/** One connection. Characteristics are named by their full, lower-case UUID. */
export interface Link {
  has(characteristic: string): boolean;
  read(characteristic: string): Promise<Uint8Array>;
  write(characteristic: string, bytes: Uint8Array): Promise<void>;
  subscribe(characteristic: string, listener: (bytes: Uint8Array) => void): Promise<void>;
  close(): Promise<void>;
}

export type RadioState = 'ready' | 'off' | 'refused' | 'unsupported';

export interface Advert {
  id: string;
  name: string | null;
  services: string[];
  serviceData: Record<string, Uint8Array>;
  companyId?: number;
}

/** The phone's Bluetooth, or the browser's. */
export interface Transport {
  /** A browser lists devices in its own chooser, and gives back the one that was picked. */
  usesChooser: boolean;
  /** Asks for permission only if `prompt` is set. */
  state(prompt: boolean): Promise<RadioState>;
  openSettings?(state: RadioState): Promise<void>;
  /** Runs until the signal aborts. `services` is every service that a driver may use. */
  scan(services: string[], onFound: (advert: Advert) => void, signal: AbortSignal): Promise<void>;
  connect(id: string, onDrop: () => void): Promise<Link>;
}
