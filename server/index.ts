import path from "node:path";
import { serveWebApp } from "@/server/http/webApp";
import { onShutdown, runProgram } from "./lifecycle";
import { createLog } from "./log";
import { readSettings } from "./settings";
import { startServer } from "./start";

runProgram(async () => {
  const log = createLog();
  const server = await startServer(readSettings(process.env), {
    log,
    webApp: serveWebApp(path.join(__dirname, "..", "web")),
  });
  onShutdown(() => server.close().then(() => log.info("stopped")));
  log.info({ port: server.port }, "listening");
});
