import { cp, rm } from "node:fs/promises";
import path from "node:path";
import { build } from "esbuild";
import { exportWeb } from "./exportApp";

async function buildServer(folder: string): Promise<void> {
  await rm(folder, { recursive: true, force: true });
  await build({
    entryPoints: ["server/index.ts"],
    outdir: folder,
    bundle: true,
    platform: "node",
    target: "node20",
    format: "cjs",
    packages: "external",
  });
  await cp("server/storage/migrations", path.join(folder, "migrations"), { recursive: true });
}

async function main(folder = "dist"): Promise<void> {
  console.log("Building the server and the web app. The first build takes a few minutes.");
  await buildServer(path.join(folder, "server"));
  await exportWeb(".", path.join(folder, "web"));
  console.log(`Built into ${folder}.`);
}

void main(process.argv[2]);
