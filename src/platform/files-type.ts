export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<ArrayBuffer>;
}

export interface Files {
  /** Undefined if the user backs out. */
  pick(): Promise<PickedFile | undefined>;
  /** Hands text to the user as a file: the share sheet on a phone, a download in a browser. */
  share(name: string, mimeType: string, text: string): Promise<void>;
}
