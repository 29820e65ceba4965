// Hermes has no Intl.PluralRules.
import "intl-pluralrules";
import { createInstance, type TFunction } from "i18next";
import { initReactI18next } from "react-i18next";
import { LANGUAGES, type Language } from "@/shared/primitives";
import * as messages from "./messages";
import type { InOneLanguage, Message, Messages } from "./types";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: InOneLanguage<typeof messages> };
  }
}

export type Translate = TFunction;

function isMessage(node: Message | Messages): node is Message {
  return typeof node.en === "string";
}

function flatten(tree: Messages, prefix = ""): [string, Message][] {
  return Object.entries(tree).flatMap(([name, node]): [string, Message][] =>
    isMessage(node) ? [[prefix + name, node]] : flatten(node, `${prefix}${name}.`),
  );
}

export const messagesByKey = new Map(flatten(messages));

function textsIn(language: Language): Record<string, string> {
  const texts: Record<string, string> = {};
  for (const [key, message] of messagesByKey) {
    texts[key] = message[language];
    if (!key.endsWith("_other")) continue;
    // The plural rules give whole millions a form of their own, and make zero singular in Portuguese.
    for (const form of ["_many", "_zero"]) texts[key.replace(/_other$/, form)] ??= message[language];
  }
  return texts;
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: textsIn(language) }])),
  keySeparator: false,
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function translator(language: Language): Translate {
  return i18n.getFixedT(language);
}
