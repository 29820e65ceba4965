import pino, { type DestinationStream, type Logger } from "pino";

/** Messages are left out: those of PostgreSQL, SMTP and JSON.parse quote the data that they were given. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const afterMessage = error.stack?.split(error.message || "\0").pop() ?? "";
  return {
    type: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    at: afterMessage.match(/(?<=^ +at ).+/gm),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

/** Log a failure as `{ error }`. */
export function createLog(level = "info", destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      base: { pid: process.pid },
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { error: describeError },
    },
    destination,
  );
}
