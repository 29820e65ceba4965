import { test as base, expect, type BrowserContextOptions, type Page } from "@playwright/test";
import { startTestServer } from "@/test/support/server";

export { expect };

export const PHONE = { width: 360, height: 740 };
export const DESK = { width: 1280, height: 800 };

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Signs in as a person does, with the code from their mailbox. It works in any language. */
export async function signIn(page: Page, server: Pick<TestServer, "mailbox">, email: string) {
  const address = page.locator("input[autocomplete=email]");
  await address.fill(email);
  await address.press("Enter");
  const code = page.locator("input[autocomplete=one-time-code]");
  await code.waitFor();
  await code.fill(server.mailbox.latestCode(email));
  await page.keyboard.press("Enter");
  await page.waitForURL((url) => !url.pathname.startsWith("/sign-in"), { timeout: 60_000 });
}

/** Airplane mode, once the app has stored itself, so that it can be opened again without a network. */
export async function goOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, { timeout: 60_000 });
  await page.context().setOffline(true);
}

export async function goOnline(page: Page) {
  await page.context().setOffline(false);
}

interface Devices {
  /** A browser profile of its own, at phone width, signed in when given a person. */
  openDevice(person?: { email: string }, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Devices, { server: TestServer }>({
  // Each worker has a server and a database to itself, so a test may turn on maintenance.
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern.
    async ({}, provide) => {
      const server = await startTestServer({ webRoot: process.env.E2E_WEB_ROOT });
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],

  openDevice: async ({ browser, server }, provide) => {
    const contexts = [];
    const crashes = [];
    await provide(async (person, options) => {
      const context = await browser.newContext({ baseURL: server.url, viewport: PHONE, locale: "en-US", ...options });
      contexts.push(context);
      context.on("weberror", (thrown) => crashes.push(thrown.error().stack));
      const page = await context.newPage();
      await page.goto("/");
      if (person) await signIn(page, server, person.email);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes, "uncaught errors in the app").toEqual([]);
  },
});
