import { afterAll, expect, test } from "vitest";
import { newEmail, startTestServer } from "@/test/support/server";
import { expectError, movableClock } from "./drafts";

const clock = movableClock();
const server = await startTestServer({ clock });
afterAll(() => server.stop());

async function codeFor(email: string, language?: string) {
  expect((await server.call("POST", "/auth/code", { email, language })).status).toBe(204);
  return server.mailbox.latestCode(email);
}
const signIn = (email: string, code: string) => server.call("POST", "/auth/sign-in", { email, code });
const refresh = ({ refreshToken }) => server.call("POST", "/auth/refresh", { refreshToken });
const me = ({ sessionToken }) => server.call("GET", "/me", undefined, { Authorization: `Bearer ${sessionToken}` });
const otherThan = (code: string) => (code === "000000" ? "000001" : "000000");

test("a code comes by e-mail in the user's language and works once, however the address is typed", async () => {
  const [english, spanish, portuguese] = [newEmail(), newEmail(), newEmail()];
  const [code] = await Promise.all([codeFor(english), codeFor(spanish, "es"), codeFor(portuguese, "pt")]);
  expect(server.mailbox.messages(spanish)[0].text).toContain("Tu código para entrar");
  expect(server.mailbox.messages(portuguese)[0].text).toContain("Seu código para entrar");

  await expectError(signIn(english, otherThan(code)), "wrongCode");
  const { body } = await signIn(` ${english.toUpperCase()} `, code);
  expect((await me(body)).body).toEqual({
    user: { id: expect.any(String), email: english },
    memberships: [],
    invitations: [],
  });
  await expectError(signIn(english, code), "codeExpired");
});

test("a code takes five guesses, even sent all at once, and lasts ten minutes", async () => {
  const email = newEmail();
  const code = await codeFor(email);
  const guesses = await Promise.all(Array.from({ length: 12 }, () => signIn(email, otherThan(code))));
  expect(guesses.filter(({ body }) => body.error === "wrongCode")).toHaveLength(5);
  await expectError(signIn(email, code), "codeExpired");

  const next = await codeFor(email);
  clock.advance({ minutes: 11 });
  await expectError(signIn(email, next), "codeExpired");
});

test("tokens rotate, and a lost reply signs nobody out though the phone then stays offline for months", async () => {
  const { tokens: first } = await server.signIn();
  const lost = (await refresh(first)).body;
  expect(lost.refreshToken).not.toBe(first.refreshToken);
  await expectError(me(first), "unauthorized");

  clock.advance({ days: 300 });
  await expectError(me(lost), "unauthorized");
  const [second, repeated] = await Promise.all([refresh(first), refresh(first)]);
  expect([second.body, repeated.body]).toEqual([lost, lost]);
  expect((await me(second.body)).status).toBe(200);

  const third = (await refresh(second.body)).body;
  await expectError(refresh(first), "sessionExpired");
  expect((await me(third)).status).toBe(200);

  clock.advance({ days: 366 });
  await expectError(refresh(third), "sessionExpired");
});

test("signing out ends that session and no other", async () => {
  const phone = await server.signIn();
  const desk = await server.signIn(phone.email);
  await server.call("POST", "/auth/sign-out", phone.tokens);
  await expectError(me(phone.tokens), "unauthorized");
  await expectError(refresh(phone.tokens), "sessionExpired");
  expect((await me(desk.tokens)).body.user.id).toBe(phone.userId);
});
