/** A call that failed. Its status is 0 when no reply came. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message = code,
  ) {
    super(message);
  }
}

/** Whether the same call may succeed soon, as opposed to having been refused. A day is too long to wait untold. */
export const isTemporary = (error: unknown) =>
  error instanceof ApiError &&
  error.code !== 'daily_uploads' &&
  (error.status === 0 || error.status === 429 || error.status >= 500);

export const hasStatus = (error: unknown, ...statuses: number[]) =>
  error instanceof ApiError && statuses.includes(error.status);

/** Whether the thing asked for is deleted or closed to this user, so that no earlier copy of it should be shown. */
export const isGone = (error: unknown) => hasStatus(error, 403, 404, 410);
