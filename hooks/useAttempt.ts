import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { errorText } from "@/lib/i18n/errorText";
import { useOneAtATime } from "./useOneAtATime";

interface Attempt {
  /** Gives the task's result, or undefined when it failed or another is still running. */
  attempt<Result>(task: () => Promise<Result>): Promise<Result | undefined>;
  running: boolean;
  /** Why the last one failed, in the user's language. */
  error: string | undefined;
  clearError(): void;
}

export function useAttempt(): Attempt {
  const { t } = useTranslation();
  const { run, running } = useOneAtATime();
  const [failure, setFailure] = useState<{ cause: unknown }>();
  const clearError = useCallback(() => setFailure(undefined), []);

  const attempt = useCallback(
    <Result>(task: () => Promise<Result>) =>
      run(async () => {
        setFailure(undefined);
        try {
          return await task();
        } catch (cause) {
          setFailure({ cause });
          return undefined;
        }
      }),
    [run],
  );

  return { attempt, running, error: failure && errorText(failure.cause, t), clearError };
}
