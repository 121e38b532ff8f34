/**
 * A refusal that the caller is told about. `code` is stable and the app translates it; `message` is one English
 * sentence that names the cause.
 */
export class ApiError extends Error {
  readonly headers: Record<string, string>;

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    options: ErrorOptions & { headers?: Record<string, string> } = {},
  ) {
    super(message, options);
    this.headers = options.headers ?? {};
  }
}

/** Also the answer for what exists but is not the caller's to see, so that ids reveal nothing. */
export const notFound = (what: string) => new ApiError(404, 'not_found', `This ${what} was not found.`);

export const signInRequired = () =>
  new ApiError(401, 'unauthorized', 'Sign in to do this.', { headers: { 'www-authenticate': 'Bearer' } });

/** A fault that the operator can mend. Its message says how, and is printed without a stack. */
export class OperatorError extends Error {}
