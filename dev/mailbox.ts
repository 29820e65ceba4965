import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";
import { CODE_LENGTH } from "@/shared/protocol";

const CODE_IN_SUBJECT = new RegExp(`^\\d{${CODE_LENGTH}}\\b`);

export interface Message {
  to: string;
  subject: string;
  text: string;
  /** Of a sign-in message. */
  code?: string;
  at: string;
}

export interface Mailbox {
  smtpUrl: string;
  /** Newest first. */
  messages(to?: string): Message[];
  latestCode(to: string): string | undefined;
  close(): Promise<void>;
}

/** An SMTP server on loopback that keeps whatever it is sent. */
export async function startMailbox(port = 0, onMessage?: (message: Message) => void): Promise<Mailbox> {
  const received: Message[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      const { subject = "", text = "" } = await PostalMime.parse(await buffer(stream));
      for (const { address } of envelope.rcptTo) {
        received.unshift({
          to: address,
          subject,
          text,
          code: subject.match(CODE_IN_SUBJECT)?.[0],
          at: new Date().toISOString(),
        });
        onMessage?.(received[0]);
      }
      done();
    },
  });
  // A sender that hangs up is no reason to stop.
  smtp.on("error", () => {});
  const listener = smtp.listen(port, "127.0.0.1");
  await once(listener, "listening");

  const messages = (to?: string): Message[] =>
    received.filter((message) => !to || message.to === to.trim().toLowerCase());
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    latestCode: (to) => messages(to).find((message) => message.code)?.code,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
