/** A text file whose append cost does not depend on its size. */
export interface AppendOnlyFile {
  /** Empty if the file does not exist. The last line can be partial after a killed process. */
  readText(): Promise<string>;
  appendText(text: string): Promise<void>;
  deleteFile(): Promise<void>;
}
