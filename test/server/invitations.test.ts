import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test, vi } from "vitest";
import { RATE_LIMITS } from "@/server/limits";
import { change, newId, startTestServer } from "@/test/support/server";
import { movableClock, PATIENTLY } from "./drafts";

test("an invitation that the mail server puts off holds up no other, and its next try is not counted", async () => {
  const [offered, mailed] = [[], []];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _, done) =>
      done(offered.push(address) === 1 ? Object.assign(new Error("Later"), { responseCode: 450 }) : undefined),
    onData: (stream, { envelope }, done) =>
      void stream.resume().on("end", () => (mailed.push(envelope.rcptTo[0].address), done())),
  }).on("error", () => {});
  const listener = smtp.listen(0, "127.0.0.1");
  await once(listener, "listening");
  const clock = movableClock();
  const server = await startTestServer({ clock, env: { RATE_LIMIT_SCALE: "1" } });
  onTestFinished(() => server.stop().then(() => smtp.close()));
  const owner = await server.newBusiness();
  server.env.SMTP_URL = `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  await server.restart();

  const invite = (name: string) =>
    change("member.invite", { id: newId(), email: `${name}@example.com`, name, role: "viewer", areaIds: [] });
  await owner.save([invite("ana"), invite("beto")]);
  await vi.waitFor(() => expect(mailed).toHaveLength(1), PATIENTLY);

  await server.sql("update rate_limits set points = $1", [RATE_LIMITS.invitationsByBusiness.uses]);
  await server.restart(async () => clock.advance({ minutes: 6 }));
  await vi.waitFor(() => expect(mailed).toEqual([offered[1], offered[0]]), PATIENTLY);
});
