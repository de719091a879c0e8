export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** The `FileStorage` path to write or read. */
  path: string;
  /** Aborting rejects the transfer. Callers implement inactivity timeouts with `onProgress`. */
  signal: AbortSignal;
  onProgress: (progress: { transferredBytes: number; totalBytes: number | null }) => void;
}

export interface TransferResponse {
  status: number;
  /** Header names are lower-case. */
  headers: Record<string, string>;
}

/** Streams whole files between storage and HTTP in constant memory. Any status resolves. */
export interface FileTransfer {
  /** Sends GET without following redirects. Leaves a file at `path` only after a complete 2xx. */
  downloadFile(request: TransferRequest): Promise<TransferResponse>;
  /** Sends PUT with the file as the body. */
  uploadFile(request: TransferRequest): Promise<TransferResponse & { body: string }>;
}
