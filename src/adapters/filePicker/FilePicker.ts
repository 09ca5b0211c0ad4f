export interface PickedFile {
  name: string;
  /** `null` when the file's provider does not report it. */
  byteCount: number | null;
  /** Adds the file to a multipart request body. */
  appendTo(formData: FormData, fieldName: string): void;
}

export interface FilePicker {
  /** Picks a CSV or XLSX file. Resolves to `null` when the user cancels. */
  pickSpreadsheet(): Promise<PickedFile | null>;
}
