export interface Clipboard {
  /** Empty when the clipboard holds no text or the user denies the paste. */
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}
