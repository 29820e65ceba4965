import path from "node:path";
import { exportWeb } from "@/scripts/exportApp";

/** Exports the app once for all workers. E2E_WEB_ROOT names an export to use instead, when only tests have changed. */
export default async function exportApp() {
  const folder = path.resolve(process.env.E2E_WEB_ROOT ?? ".cache/e2e-web");
  if (!process.env.E2E_WEB_ROOT) await exportWeb("dev", folder);
  process.env.E2E_WEB_ROOT = folder;
}
