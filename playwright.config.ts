import { defineConfig } from "@playwright/test";
import { availableParallelism } from "node:os";
import { launchOptions } from "./test/support/chromium";

export default defineConfig({
  testDir: "test/e2e",
  globalSetup: "./test/e2e/support/exportApp.ts",
  // The release build is the longest job, so it starts first.
  projects: [
    { name: "release", testMatch: "release.spec.ts" },
    { name: "app", testIgnore: "release.spec.ts" },
  ],
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 3),
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only the second time is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 420_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: { launchOptions, actionTimeout: 30_000, screenshot: "only-on-failure" },
});
