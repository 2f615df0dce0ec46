import * as v from 'valibot';

const errorBodySchema = v.object({ code: v.string(), message: v.string() });

/**
 * A failed API call. `code` is the server's error code, or `offline` or
 * `timeout` when there was no response and `status` is undefined.
 */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status?: number,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

/** A proxy in front of the server may answer with any body. */
export function createResponseError(status: number, body: unknown): ApiError {
  return v.is(errorBodySchema, body)
    ? new ApiError(body.code, body.message, status)
    : new ApiError(
        'unexpected_response',
        `HTTP status ${status} without an error body`,
        status,
      );
}

export function getErrorCode(error: unknown): string | undefined {
  return error instanceof ApiError ? error.code : undefined;
}

export function getErrorStatus(error: unknown): number | undefined {
  return error instanceof ApiError ? error.status : undefined;
}
