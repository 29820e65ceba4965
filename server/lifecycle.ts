import { OperatorError } from "./settings";

/** Runs a program, and ends it with one sentence if it meets something that its operator can put right. */
export function runProgram(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  });
}

export function onShutdown(close: () => Promise<unknown>): void {
  let closing: Promise<unknown> | undefined;
  // Under npm, Ctrl-C arrives twice: from the terminal, and passed on.
  for (const signal of ["SIGINT", "SIGTERM"])
    process.on(signal, () => (closing ??= close().then(() => process.exit())));
}
