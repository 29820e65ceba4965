import type { Language } from "@/shared/primitives";

/** Each in its own words, so that it can be found from any other. */
export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: "en", label: "English" },
  { value: "es", label: "Español" },
  { value: "pt", label: "Português" },
];
