import type { Cents, Language } from "@/shared/primitives";

export const MARKS = {
  en: { decimal: ".", group: "," },
  es: { decimal: ",", group: "." },
  pt: { decimal: ",", group: "." },
} as const satisfies Record<Language, { decimal: string; group: string }>;

const MAGNITUDES: Record<Language, string[]> = {
  en: ["", "k", "M", "B"],
  es: ["", " mil", " M", " mil M"],
  pt: ["", " mil", " mi", " bi"],
};

export function groupDigits(digits: string, mark: string): string {
  return digits.length > 3 ? digits.replace(/\B(?=(\d{3})+$)/g, mark) : digits;
}

// Not Intl.NumberFormat: its output differs between phones and browsers, and a reprinted receipt must not.
export function formatNumber(value: number, language: Language, maxDecimals: number): string {
  const [whole, decimals = ""] = Math.abs(value).toFixed(maxDecimals).split(".");
  const fraction = decimals.replace(/0+$/, "");
  const text = groupDigits(whole, MARKS[language].group) + (fraction && MARKS[language].decimal + fraction);
  return value < 0 && text !== "0" ? `-${text}` : text;
}

export function formatCents(cents: Cents, language: Language, hideZeroCents: boolean, prefix = ""): string {
  const digits = String(Math.abs(Math.round(cents))).padStart(3, "0");
  const fraction = hideZeroCents && digits.endsWith("00") ? "" : MARKS[language].decimal + digits.slice(-2);
  return (cents < 0 ? "-" : "") + prefix + groupDigits(digits.slice(0, -2), MARKS[language].group) + fraction;
}

export function formatCompact(cents: Cents, language: Language): string {
  const units = Number((cents / 100).toPrecision(3));
  const magnitude = [1e3, 1e6, 1e9].filter((step) => Math.abs(units) >= step).length;
  return formatNumber(units / 1000 ** magnitude, language, 1) + MAGNITUDES[language][magnitude];
}
