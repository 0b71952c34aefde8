/** The server could not be reached, or its answer was lost. A write may still have landed. */
export class OfflineError extends Error {
  constructor(options?: ErrorOptions) {
    super("This needs a connection. Try again when you are back online.", options);
  }
}

/** The server answered with an error. The message is fit to show. */
export class ApiError extends Error {
  constructor(
    message: string,
    readonly status: number,
    readonly code: string,
    /** The request's field that the message is about. */
    readonly field?: string,
  ) {
    super(message);
  }
}

export const SOMETHING_WENT_WRONG = "Something went wrong. Try again.";

export function messageOf(error: unknown): string {
  const isOurs = error instanceof ApiError || error instanceof OfflineError;
  return isOurs ? error.message : SOMETHING_WENT_WRONG;
}
