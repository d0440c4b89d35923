export interface FileResponse {
  fileName: string;
  contentType: string;
  bytes: Uint8Array;
}
