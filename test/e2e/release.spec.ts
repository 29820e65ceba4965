import { execFile, spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { createInterface } from "node:readline";
import { promisify } from "node:util";
import { startMailbox } from "@/dev/mailbox";
import { expoExport } from "@/scripts/exportApp";
import { setUpBook } from "@/test/support/book";
import { createTestDatabase } from "@/test/support/database";
import { pdfText } from "@/test/support/documents";
import { startTestServer } from "@/test/support/server";
import { receiptOn, tap } from "./support/collecting";
import { downloadFrom } from "./support/downloads";
import { expect, signIn, test } from "./support/fixtures";
import { button, choose, fillIn, saveLoan } from "./support/lending";

// Inside the repository, where the built server finds its packages.
const BUILT = ".cache/release";
const BUNDLES = ".cache/release-bundles";
const IS_TOOLING = /^\/?(dev|test)\//;

test.describe.configure({ mode: "serial", timeout: 1_800_000 });

test("the production build takes a new user from sign-in to a payment and its PDF receipt", async ({ openDevice }) => {
  await promisify(execFile)("npm", ["run", "build", "--", BUILT]);
  const [database, mailbox] = await Promise.all([createTestDatabase(), startMailbox()]);
  const server = spawn(process.execPath, [`${BUILT}/server/index.js`], {
    stdio: ["ignore", "pipe", "inherit"],
    env: {
      DATABASE_URL: database.url,
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: "ronda@example.com",
      DATA_KEY: randomBytes(32).toString("base64"),
      HOST: "127.0.0.1",
      PORT: "0",
    },
  });
  const exited = once(server, "exit");
  try {
    const [listening] = await Promise.race([once(createInterface(server.stdout), "line"), exited]);
    const page = await openDevice(undefined, { baseURL: `http://127.0.0.1:${JSON.parse(listening).port}` });
    await signIn(page, { mailbox }, "new.lender@example.com");
    await fillIn(page, { "Business name": "Créditos del Río", "Your name": "Marta Ríos" });
    await button(page, "Create business").click();

    await expect(button(page, "Add your first client")).toBeVisible();
    await expect(page.getByText("Advertisement")).toHaveCount(0);
    await button(page, "Add your first client").click();
    await fillIn(page, { Name: "Inés Muñoz" });
    await button(page, "Save client").click();
    await button(page, "New loan").click();
    await fillIn(page, { "Amount lent": "1000", "Interest rate": "10", "Number of instalments": "4" });
    await choose(page, "Monthly");
    await saveLoan(page);

    await button(page, "Pay").click();
    await tap(page, "Next instalment");
    await tap(page, "Confirm");
    await expect(receiptOn(page)).toContainText("$350.00");
    const receipt = await pdfText((await downloadFrom(button(page, "PDF"))).bytes);
    expect(receipt).toMatch(/Créditos del Río.*\$350\.00.*Inés Muñoz.*\$1,050\.00/);
    await expect(page.getByText("pending sync").filter({ visible: true })).toHaveCount(0);
  } finally {
    server.kill();
    await exited;
    await Promise.all([mailbox.close(), database.drop()]);
  }
  expect(server.exitCode).toBe(0);
});

// It needs the styles of the production page, which the dev project's page lacks.
test("Tab goes through a long list in order, though its rows are reused", async ({ openDevice }) => {
  const server = await startTestServer({ webRoot: path.resolve(BUILT, "web") });
  try {
    const owner = await server.newBusiness({ premium: true });
    const book = await setUpBook(owner);
    const names = Array.from({ length: 30 }, (_, index) => `Client ${index + 10}`);
    for (const name of names) await book.client(name);
    const page = await openDevice(undefined, { baseURL: server.url });
    await signIn(page, server, owner.email);
    await page.goto("/clients");
    await button(page, names[0]).focus();
    for (const name of names.slice(1)) {
      await expect(button(page, name)).toBeAttached();
      await page.keyboard.press("Tab");
      await expect(button(page, name)).toBeFocused();
    }
    await page.locator("[data-list]").evaluate((list) => (list.scrollTop = 0));
    await expect(button(page, names[0])).toBeInViewport();
    await expect(page.locator("[data-list] button:focus")).toHaveCount(0);
  } finally {
    await server.stop();
  }
});

test("the web, Android, iOS and server bundles hold nothing from dev/ or test/", async () => {
  for (const platform of ["web", "android", "ios"]) {
    // The web's modules are cached from the build. Minifying the others would take minutes and add none.
    const shortcuts = platform === "web" ? [] : ["--no-minify", "--no-bytecode"];
    await expoExport(".", BUNDLES, ["--platform", platform, "--source-maps", ...shortcuts]);
    const folder = path.join(BUNDLES, "_expo/static/js", platform);
    const sources = [];
    for (const name of (await readdir(folder)).filter((file) => file.endsWith(".map"))) {
      sources.push(...JSON.parse(await readFile(path.join(folder, name), "utf8")).sources);
    }
    expect(sources, platform).toContain("/shared/rules/index.ts");
    expect(
      sources.filter((source) => IS_TOOLING.test(source)),
      platform,
    ).toEqual([]);
  }

  // esbuild heads each module with its path.
  const modules = (await readFile(`${BUILT}/server/index.js`, "utf8")).match(/(?<=^\/\/ )\S+\.ts$/gm);
  expect(modules).toContain("shared/rules/index.ts");
  expect(modules.filter((source) => IS_TOOLING.test(source))).toEqual([]);
});
