export interface PickedFile {
  name: string;
  /** In bytes, known before anything is read. */
  size: number;
  read(): Promise<Uint8Array>;
  /** Removes the copy that the picker made for the app. Call it whether or not the file was read. */
  release(): void;
}

export interface Files {
  /** Null when the member cancels. */
  pick(): Promise<PickedFile | null>;
  /** Hands a JSON file to the share sheet, or to the browser as a download, and keeps no copy. */
  share(name: string, text: string): Promise<void>;
}
