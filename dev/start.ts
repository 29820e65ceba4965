import type { Socket } from "node:net";
import { createProxyMiddleware } from "http-proxy-middleware";
import { onShutdown, runProgram } from "@/server/lifecycle";
import { createLog } from "@/server/log";
import { OperatorError, readSettings } from "@/server/settings";
import { startServer } from "@/server/start";
import { seedDemo } from "./demo";
import { startMailbox, type Message } from "./mailbox";
import { serveMailbox } from "./mailboxPage";
import { startMetro } from "./metro";
import { ensureDatabase } from "./postgres";
import { createDevPurchaseVerifier } from "./purchaseVerifier";
import { devEnvironment } from "./environment";

function announce({ to, subject, code }: Message): void {
  console.log(code ? `Sign-in code for ${to}: ${code}` : `Mail for ${to}: ${JSON.stringify(subject)}`);
}

function explainBusyPort(error: Error & { code?: string; port?: number }): never {
  if (error.code !== "EADDRINUSE") throw error;
  throw new OperatorError(`Port ${error.port} is taken: set PORT to the first of four free ports.`);
}

runProgram(async () => {
  const settings = readSettings(devEnvironment());
  const [mailboxPort, metroPort, smtpPort] = [1, 2, 3].map((offset) => settings.port + offset);
  await ensureDatabase(settings.databaseUrl);

  let isReady = false;
  const mailbox = await startMailbox(smtpPort, (message) => isReady && announce(message)).catch(explainBusyPort);
  await serveMailbox(mailbox, mailboxPort).catch(explainBusyPort);

  const appUrl = `http://localhost:${settings.port}`;
  const webApp = createProxyMiddleware({ target: `http://localhost:${metroPort}` });
  const server = await startServer(
    { ...settings, smtpUrl: mailbox.smtpUrl, publicUrl: appUrl },
    { webApp, purchaseVerifier: createDevPurchaseVerifier(), log: createLog("warn") },
  );
  server.httpServer.on("upgrade", (request, socket, head) => webApp.upgrade(request, socket as Socket, head));
  // No draining: Metro's sockets stay open for as long as a tab does.
  onShutdown(async () => {});

  const logins = await seedDemo({ url: server.url, mailbox });
  await startMetro(metroPort);
  isReady = true;
  console.log(`\nRonda (app and API)  ${appUrl}\nMailbox              http://localhost:${mailboxPort}\n`);
  console.log("Test logins of the invented demo business. Their codes appear here and in the mailbox.");
  for (const { email, role } of logins) console.log(`  ${role.padEnd(19)}${email}`);
  console.log("Any other address starts a business of its own.\n");
});
