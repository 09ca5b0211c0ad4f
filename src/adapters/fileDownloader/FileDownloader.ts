import type {LocalFile} from '../sharing/Sharing';

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

export type DownloadResult =
  {ok: true; file: LocalFile} | {ok: false; statusCode: number; body: string};

export interface FileDownloader {
  /** Streams a GET response to a temporary file. Rejects on a network error. */
  download(request: DownloadRequest): Promise<DownloadResult>;
}
