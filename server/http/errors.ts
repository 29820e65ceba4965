import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { isOutage } from "@/server/storage/database";
import { NoSuchBusinessError } from "@/server/storage/editBook";
import { ERROR_STATUS, type ErrorCode, type ErrorReply } from "@/shared/protocol";

const MESSAGES: Record<ErrorCode, string> = {
  malformed: "The request could not be read.",
  wrongCode: "That is not the code that was sent.",
  codeExpired: "The code has expired, was used, or was tried too often. Ask for a new one.",
  unauthorized: "The session token is missing, unknown or out of date.",
  sessionExpired: "The session has expired. Sign in again.",
  sessionEnded: "An Owner ended this device's session, or the account was deleted.",
  purchaseRefused: "The purchase could not be verified.",
  forbidden: "Your role does not allow this.",
  membershipEnded: "You are not an active member of this business.",
  notFound: "There is nothing here.",
  prefixTaken: "Another device of this business has that receipt prefix.",
  lastOwner: "You are a business's only Owner. Name another Owner or delete the business first.",
  tooLarge: "The request is too large.",
  notAPicture: "The file is not a whole PNG or JPEG picture.",
  tooManyRequests: "Too many requests.",
  serverError: "Something went wrong on the server.",
  maintenance: "The server is in maintenance and takes no writes. Try again later.",
  mailUnavailable: "The e-mail could not be sent. Try again later.",
  unavailable: "The server cannot answer right now. Try again later.",
};

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message = MESSAGES[code],
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export function tooLarge(limit: number): ApiError {
  return new ApiError("tooLarge", `The body may hold at most ${limit} bytes.`);
}

function asApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof NoSuchBusinessError) return new ApiError("membershipEnded");
  // Express and its body parser mark the caller's faults with a status.
  const { status = 500, limit } = error as { status?: number; limit?: number };
  if (status === 413 && limit) return tooLarge(limit);
  if (status < 500) return new ApiError(status === 404 ? "notFound" : "malformed");
  return new ApiError(isOutage(error) ? "unavailable" : "serverError");
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  // Express knows an error handler by its four parameters.
  return (error: unknown, _request, response, _next) => {
    const { code, message, retryAfterSeconds } = asApiError(error);
    if (code === "serverError") log.error({ error }, "request failed");
    if (code === "unavailable") log.warn({ error }, "request put off");
    if (response.headersSent) return void response.destroy();
    if (retryAfterSeconds) response.set("Retry-After", String(retryAfterSeconds));
    response.status(ERROR_STATUS[code]).json({ error: code, message } satisfies ErrorReply);
  };
}
