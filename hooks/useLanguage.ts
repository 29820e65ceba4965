import { useTranslation } from "react-i18next";
import { languageSchema, type Language } from "@/shared/primitives";
import { useOpenBook } from "./useOpenBook";

export const LANGUAGE_PREFERENCE = "language";

/** The language on screen now. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

/** What this user chose in place of the business's language, if anything. */
export function useOwnLanguage(): Language | undefined {
  return languageSchema.optional().safeParse(useOpenBook("preferences")?.[LANGUAGE_PREFERENCE]).data;
}
