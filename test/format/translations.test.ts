import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "vitest";
import { messagesByKey, translator } from "@/lib/i18n";
import { LANGUAGES } from "@/shared/primitives";
import { ERROR_STATUS } from "@/shared/protocol";
import { REFUSALS } from "@/shared/rules/refusal";

const source = ["app", "components", "context", "hooks", "lib"]
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => path.join(folder, file)))
  .filter((file) => /\.tsx?$/.test(file) && !file.startsWith(path.join("lib", "i18n", "messages")))
  .map((file) => readFileSync(file, "utf8"))
  .join("\n");

const found = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);
const keysWhere = (isWrong) => [...messagesByKey].filter(([key, message]) => isWrong(message, key)).map(([key]) => key);
const PLURAL = /_(zero|one|other)$/;
const keys = new Set([...messagesByKey.keys()].map((key) => key.replace(PLURAL, "")));

test("every message is written in every language", () => {
  expect(keysWhere((message) => LANGUAGES.some((language) => !message[language]?.trim()))).toEqual([]);
});

test("every language fills in the same placeholders", () => {
  const placeholders = (text) => [...new Set(found(text, /{{\s*(\w+)/g))].sort().join();
  expect(
    keysWhere((message) => LANGUAGES.some((language) => placeholders(message[language]) !== placeholders(message.en))),
  ).toEqual([]);
});

test("every plural has both its forms", () => {
  const lacksForm = (key) => ["_one", "_other"].some((form) => !messagesByKey.has(key.replace(PLURAL, form)));
  expect(keysWhere((_, key) => lacksForm(key))).toEqual([]);
});

test("every key that the app asks for, and every refusal and error code, has a message", () => {
  const asked = [
    ...found(source, /\bt\(\s*"([^"]+)"/g),
    ...REFUSALS.map((reason) => `refusal.${reason}`),
    ...Object.keys(ERROR_STATUS).map((code) => `apiError.${code}`),
  ];
  expect(asked.filter((key) => !keys.has(key))).toEqual([]);
});

test("every message is used", () => {
  const literals = new Set(found(source, /["`](\w+\.[\w.-]+)["`]/g));
  const templates = found(source, /`(\w+\.[\w.]*\$\{[^`]+)`/g).map(
    (template) =>
      new RegExp(
        `^${template
          .split(/\$\{[^}]*\}/)
          .map((part) => part.replace(/\W/g, "\\$&"))
          .join(".+")}$`,
      ),
  );
  expect([...keys].filter((key) => !literals.has(key) && !templates.some((template) => template.test(key)))).toEqual(
    [],
  );
});

test("zero and a million take the plural, and a user's text stays text", () => {
  const t = translator("pt");
  expect([0, 1, 1_000_000].map((count) => t("shell.copying.progress", { count }))).toEqual([
    "0 registros até agora",
    "1 registro até agora",
    "1.000.000 registros até agora",
  ]);
  const text = "<b>R$& $t(common.save) {{text}}";
  expect(t("settings.typeExactly", { text })).toBe(`Digite “${text}”.`);
});
