export interface ResizedImage {
  uri: string;
  width: number;
  height: number;
}

export interface ResizeOptions {
  /** Pixels on the long edge. A smaller image is not enlarged. */
  maxEdge: number;
  /** JPEG quality, 1 to 100. */
  quality: number;
}

export interface ImageResizer {
  /** Writes an upright JPEG without metadata to a new temporary file. */
  resize(sourceUri: string, options: ResizeOptions): Promise<ResizedImage>;
}
