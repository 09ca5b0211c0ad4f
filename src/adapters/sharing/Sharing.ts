export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface SharedText {
  title: string;
  text: string;
}

/** Opens the system's share sheet. Dismissing the sheet is not an error. */
export interface Sharing {
  /** Shares an image or a document. */
  shareFile(file: LocalFile): Promise<void>;
  shareText(content: SharedText): Promise<void>;
}
