export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  timeoutMs: number;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface DownloadResponse {
  status: number;
  /** The downloaded file. Null unless `status` is 200. */
  temporaryUri: string | null;
}

/** Streams files over HTTP. Resolves on any HTTP status; rejects on a network failure or timeout. */
export interface PhotoTransfer {
  /** Sends the file as the body of a PUT request. */
  upload(request: TransferRequest, fileUri: string): Promise<UploadResponse>;
  download(request: TransferRequest): Promise<DownloadResponse>;
}
