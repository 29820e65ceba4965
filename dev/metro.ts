import { spawn } from "node:child_process";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { OperatorError } from "@/server/settings";

/** Starts Expo's bundler on the dev entry, for as long as this process lives, and waits until it answers. */
export async function startMetro(port: number): Promise<void> {
  const expo = spawn(
    process.execPath,
    [require.resolve("expo/bin/cli"), "start", "dev", "--web", "--port", String(port)],
    {
      cwd: path.join(__dirname, ".."),
      env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1", ...process.env, BROWSER: "none" },
      stdio: ["ignore", "inherit", "inherit"],
    },
  );
  process.once("exit", () => expo.kill());

  const answers = (): Promise<boolean> =>
    fetch(`http://localhost:${port}/status`).then(
      (response) => response.ok,
      () => false,
    );
  while (!(await answers())) {
    if (expo.exitCode !== null) throw new OperatorError(`Expo could not start on port ${port}: see its message above.`);
    await sleep(250);
  }
}
