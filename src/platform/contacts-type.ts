export interface Contacts {
  /** Asks for permission first. Absent in a browser, which has no address book. */
  readEmails?(): Promise<string[] | 'denied'>;
}
