import { cp, rm } from "node:fs/promises";
import { build } from "esbuild";
import { exportWeb } from "./exportApp";

async function buildServer(): Promise<void> {
  await build({
    entryPoints: ["server/index.ts"],
    outfile: "dist/server/index.js",
    bundle: true,
    platform: "node",
    target: "node20",
    format: "cjs",
    packages: "external",
  });
  await cp("server/storage/migrations", "dist/server/migrations", { recursive: true });
}

async function main(): Promise<void> {
  await rm("dist", { recursive: true, force: true });
  console.log("Building the server and the web app. The first build takes a few minutes.");
  await buildServer();
  await exportWeb(".", "dist/web");
  console.log("Built dist/server and dist/web. Run them with `npm start`.");
}

void main();
