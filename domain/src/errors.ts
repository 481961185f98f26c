/** The body of every failed HTTP response and socket acknowledgement. */
export interface ErrorBody {
  code: string;
  /** Fit to show to the member. */
  message: string;
  /** Messages by dotted field path. Present with status 400. */
  fields?: Record<string, string>;
}
