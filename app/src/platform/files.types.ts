export interface DownloadedFile {
  name: string;
  mimeType: string;
  bytes: ArrayBuffer;
}

/** Keeps the file on this device, in place of an earlier one of the same name, and offers it to other apps. */
export type SaveAndShare = (file: DownloadedFile) => Promise<void>;
