import { execFile } from "node:child_process";
import { appendFile, readFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { generateSW } from "workbox-build";

export const REPOSITORY = path.dirname(__dirname);

/** "." is the production entry, and "dev" the one that hands in local services. */
export type ProjectRoot = "." | "dev";

export async function expoExport(project: ProjectRoot, folder: string, options: string[]): Promise<void> {
  const env = {
    ...process.env,
    NODE_ENV: "production" as const,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    // .env holds the server's secrets, which the app's build has no need of.
    EXPO_NO_DOTENV: "1",
  };
  const command = [
    require.resolve("expo/bin/cli"),
    "export",
    ...options,
    "--output-dir",
    path.resolve(folder),
    project,
  ];
  await promisify(execFile)(process.execPath, command, { cwd: REPOSITORY, env });
}

/** The web app, with a service worker that keeps all of it on the device so that it opens with no network. */
export async function exportWeb(project: ProjectRoot, folder: string): Promise<void> {
  await expoExport(project, folder, ["--platform", "web"]);
  const { warnings } = await generateSW({
    swDest: path.resolve(folder, "sw.js"),
    globDirectory: folder,
    globPatterns: ["**/*"],
    // Fonts are exported under assets/node_modules, which the default would leave out.
    globIgnores: ["metadata.json"],
    maximumFileSizeToCacheInBytes: 20_000_000,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    // Only page loads fall back, so a call to the API always goes to the server.
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [/^\/(config|health)\b/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: "production",
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
  await appendFile(path.resolve(folder, "sw.js"), await readFile(path.join(__dirname, "notificationTap.js")));
}
