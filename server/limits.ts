const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** Any JSON body but a push. */
export const MAX_BODY_BYTES = 32_000;
export const MAX_BODY_DEPTH = 16;
export const MAX_PICTURE_PIXELS = 2048 * 2048;

/** Those by network address are roomy, since a mobile carrier puts many phones behind one. */
export const RATE_LIMITS = {
  anonymousByAddress: { uses: 600, seconds: MINUTE },
  healthChecksByAddress: { uses: 600, seconds: MINUTE },
  codesByAddress: { uses: 100, seconds: HOUR },
  codesByEmail: { uses: 5, seconds: 10 * MINUTE },
  dailyCodesByEmail: { uses: 30, seconds: DAY },
  signInsByAddress: { uses: 300, seconds: HOUR },
  requestsBySession: { uses: 1200, seconds: MINUTE },
  businessesByUser: { uses: 10, seconds: HOUR },
  picturesByUser: { uses: 20_000, seconds: DAY },
  purchasesByUser: { uses: 30, seconds: HOUR },
  exportsByUser: { uses: 10, seconds: HOUR },
  invitationsByBusiness: { uses: 100, seconds: DAY },
};
export type RateLimit = keyof typeof RATE_LIMITS;
