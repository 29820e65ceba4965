import { once } from "node:events";
import express from "express";
import type { Mailbox, Message } from "./mailbox";

const STYLE = `
  body { margin: 0 auto; max-width: 40rem; padding: 1rem; background: #eceae4; color: #111; font: 15px system-ui }
  article { margin: 12px 0; padding: 4px 16px; border: 1px solid #c8c6be; border-radius: 16px; background: #f5f4f0 }
  h2 { font-size: 17px } p { white-space: pre-wrap; overflow-wrap: anywhere } small { color: #55534e }`;

function escaped(text: string): string {
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function pageOf(messages: Message[]): string {
  const articles = messages.map(
    ({ to, subject, text, at }) =>
      `<article><h2>${escaped(subject)}</h2><small>To ${escaped(to)}, ${at}</small><p>${escaped(text)}</p></article>`,
  );
  return `<!doctype html><html lang="en"><title>Ronda dev mailbox</title>
    <meta name="viewport" content="width=device-width"><meta http-equiv="refresh" content="5"><style>${STYLE}</style>
    <h1>Dev mailbox</h1>${articles.join("") || "<p>No mail yet. Ask for a sign-in code in the app.</p>"}`;
}

/** On loopback only, since whoever reads it can sign in as anyone. */
export async function serveMailbox(mailbox: Mailbox, port: number): Promise<void> {
  const server = express()
    .get("/", (_request, response) => void response.send(pageOf(mailbox.messages().slice(0, 50))))
    .get("/messages", (request, response) => void response.json(mailbox.messages(request.query.to?.toString())))
    .listen(port, "127.0.0.1");
  await once(server, "listening");
}
