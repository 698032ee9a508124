export interface SharedFile {
  fileName: string;
  mimeType: string;
  text: string;
}

/** Each method resolves when the user cancels too. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Opens the SMS composer, or the share sheet on a device without SMS. */
  composeTextMessage(text: string): Promise<void>;
}
