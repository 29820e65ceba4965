import { createTransport } from "nodemailer";
import type { Settings } from "@/server/settings";

const TIMEOUT_MS = 10_000;

export interface Letter {
  subject: string;
  text: string;
}

export interface Mailer {
  send(to: string, letter: Letter): Promise<void>;
}

export function createMailer({ smtpUrl, mailFrom }: Settings): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(to, letter) {
      await transport.sendMail({ from: mailFrom, to: { name: "", address: to }, ...letter });
    },
  };
}

/** Whether the mail server refused, rather than being out of reach. */
export function wasAnswered(error: unknown): boolean {
  return error instanceof Error && "responseCode" in error;
}

/** Whether the mail server said that the address will never take mail. */
export function isUndeliverable(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === "RCPT TO" && responseCode >= 500;
}
