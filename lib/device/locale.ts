import { getCalendars, getLocales } from "expo-localization";
import { languageSchema, type Language } from "@/shared/primitives";

/** What the device is set to, as first guesses for a new user. */
export function deviceLocale(): { language: Language; currencySymbol: string; timeZone: string } {
  const locales = getLocales();
  return {
    language: locales.map((locale) => languageSchema.safeParse(locale.languageCode).data).find(Boolean) ?? "en",
    currencySymbol: locales[0].currencySymbol ?? (locales[0].regionCode === "BR" ? "R$" : "$"),
    timeZone: getCalendars()[0].timeZone ?? "UTC",
  };
}
