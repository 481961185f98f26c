import type {
  PageContent,
  PatternFailure,
  PatternFile,
} from '@woolgather/domain/pattern-files/records';

export interface RenderRequest {
  kind: PatternFile['kind'];
  /** The PDF or the photo, on the local disk. Consecutive requests for one path share the open document. */
  path: string;
  password: string;
  /** From 1. */
  pageNumber: number;
}

export interface RenderedPage {
  /** WebP. */
  image: Buffer;
  thumbnail: Buffer;
  content: PageContent;
  /** Of a PDF. */
  pageCount?: number;
}

export type RenderReply =
  | { page: RenderedPage; failure?: undefined }
  | { page?: undefined; failure: PatternFailure };

export class UnreadableFileError extends Error {
  constructor(readonly failure: PatternFailure) {
    super(`The pattern file cannot be rendered: ${failure}`);
  }
}
