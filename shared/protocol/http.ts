/** Every call about a business names it here, and is looked up within it. */
export const BUSINESS_HEADER = "X-Ronda-Business";
/** Sync calls name the device, so that the Owner sees when each phone last synced. */
export const DEVICE_HEADER = "X-Ronda-Device";
/** When the remote config last changed: in a pull as its device knows it, and in the reply if the server knows better. */
export const CONFIG_HEADER = "X-Ronda-Config";

/** POST /media takes the multipart fields `key`, which the device makes, and `file`, and answers { key }. */
export const MAX_PICTURE_BYTES = 512_000;
export type PictureType = "image/png" | "image/jpeg";

export const ERROR_STATUS = {
  malformed: 400,
  wrongCode: 400,
  codeExpired: 400,
  /** The session token is unknown or out of date: refresh it. */
  unauthorized: 401,
  /** The refresh token has expired, or the server was restored: sign in again. The device keeps its store. */
  sessionExpired: 401,
  /** The Owner ended this phone's session: wipe the book, keep the unsent queue. */
  sessionEnded: 401,
  purchaseRefused: 402,
  forbidden: 403,
  /** The member was deactivated or the business is gone: push what is unsent, then wipe. */
  membershipEnded: 403,
  notFound: 404,
  prefixTaken: 409,
  lastOwner: 409,
  tooLarge: 413,
  notAPicture: 415,
  tooManyRequests: 429,
  serverError: 500,
  maintenance: 503,
  mailUnavailable: 503,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorReply {
  error: ErrorCode;
  /** In English, for whoever reads the API. The app words the code itself. */
  message: string;
}
