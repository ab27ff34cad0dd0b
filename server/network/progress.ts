export interface Progress {
  step: string;
  bytesRead?: number;
  /** 0 where the size is not known. */
  totalBytes?: number;
}

export type OnProgress = (progress: Progress) => void;
