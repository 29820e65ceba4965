import { useCallback, useRef, useState } from "react";

interface OneAtATime {
  /** Does nothing, and gives undefined, while an earlier task is still running. */
  run<Result>(task: () => Result | Promise<Result>): Promise<Result | undefined>;
  running: boolean;
}

export function useOneAtATime(): OneAtATime {
  const [running, setRunning] = useState(false);
  // Two taps can arrive before the next render, so state alone would let both through.
  const locked = useRef(false);

  const run = useCallback(async <Result>(task: () => Result | Promise<Result>) => {
    if (locked.current) return undefined;
    locked.current = true;
    try {
      const result = task();
      if (!(result instanceof Promise)) return result;
      setRunning(true);
      return await result;
    } finally {
      locked.current = false;
      setRunning(false);
    }
  }, []);

  return { run, running };
}
