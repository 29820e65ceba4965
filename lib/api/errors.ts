import type { ErrorCode } from "@/shared/protocol";

/** `offline` stands for any request that got no reply. */
export type ApiErrorCode = ErrorCode | "offline";

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** How long the server asked to be left alone. */
  readonly retryAfterMs?: number;

  constructor(code: ApiErrorCode, retryAfterMs?: number) {
    super(`Server call failed: ${code}`);
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function isApiError(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
