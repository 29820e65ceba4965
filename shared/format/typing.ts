import { MAX_CENTS, type Cents, type Language } from "@/shared/primitives";
import { MARKS } from "./numbers";

const CURRENCY_SIGN = /^[A-Z]{0,3}[$£¥\u20A0-\u20BF]/i;
const UNGROUPED = /^(\d*)(?:[.,](\d{0,2}))?$/;
const GROUPED = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{0,2}))?$/;

function toCents(whole: string, fraction = ""): Cents | undefined {
  if (!whole && !fraction) return undefined;
  const cents = Number(whole.replace(/\D/g, "") + fraction.padEnd(2, "0"));
  return cents <= MAX_CENTS ? cents : undefined;
}

/** Takes either decimal mark, because a phone's keypad offers the one of its region, whatever the app's language. */
export function readAmount(text: string, language: Language): Cents | undefined {
  const typed = text.replace(/\s/g, "").replace(CURRENCY_SIGN, "");
  const ungrouped = UNGROUPED.exec(typed);
  if (ungrouped) return toCents(ungrouped[1], ungrouped[2]);

  const grouped = GROUPED.exec(typed);
  if (!grouped) return undefined;
  const [, whole, mark, fraction] = grouped;
  // In English 1.250 could be a thousand and more, or 1.25 with a slip of the finger.
  const ambiguous = mark === MARKS[language].decimal && fraction === undefined && whole.split(mark).length === 2;
  return ambiguous ? undefined : toCents(whole, fraction);
}

/** A percentage as the decimal string that loan terms hold. Rates have no thousands, so any mark is the decimal one. */
export function readRate(text: string): string | undefined {
  const [, whole, decimals = ""] = /^(\d{0,4})(?:[.,](\d{0,4}))?\s*%?$/.exec(text.trim()) ?? [];
  if (!whole && !decimals) return undefined;
  const fraction = decimals.replace(/0+$/, "");
  return Number(whole) + (fraction && `.${fraction}`);
}
