import type { Cents, Language } from "@/shared/primitives";
import type { Settings } from "@/shared/records";
import { createDateFormat, type DateFormat } from "./dates";
import { formatCents, formatCompact, formatNumber, MARKS } from "./numbers";
import { readAmount, readRate } from "./typing";

export { groupDigits } from "./numbers";
export { readAmount, readRate };

export type FormatSettings = Pick<Settings, "language" | "currencySymbol" | "timeZone" | "hideZeroCents">;

export interface Format extends DateFormat {
  language: Language;
  currencySymbol: string;
  decimalMark: "." | ",";
  money(cents: Cents): string;
  /** With no currency symbol. */
  amount(cents: Cents): string;
  /** 1.2M, for a chart's axis. */
  compact(cents: Cents): string;
  number(value: number): string;
  /** 12.5 gives 12.5%. A rate given as text keeps all its decimals. */
  percent(value: number | string, maxDecimals?: number): string;
  readAmount(text: string): Cents | undefined;
  readRate(text: string): string | undefined;
  /** An amount as someone would type it, to prefill a field. */
  typed(cents: Cents): string;
  typedRate(rate: string): string;
}

export function createFormat({ language, currencySymbol, timeZone, hideZeroCents }: FormatSettings): Format {
  const { decimal, group } = MARKS[language];
  const hugsDigits = language === "en" && !/[A-Za-z.]$/.test(currencySymbol);
  const prefix = hugsDigits ? currencySymbol : `${currencySymbol} `;
  const withoutSymbol = (text: string): string =>
    text.startsWith(currencySymbol) ? text.slice(currencySymbol.length) : text;

  return {
    ...createDateFormat(language, timeZone),
    language,
    currencySymbol,
    decimalMark: decimal,
    money: (cents) => formatCents(cents, language, hideZeroCents, prefix),
    amount: (cents) => formatCents(cents, language, hideZeroCents),
    compact: (cents) => formatCompact(cents, language),
    number: (value) => formatNumber(value, language, 2),
    percent: (value, maxDecimals = typeof value === "string" ? 4 : 2) =>
      `${formatNumber(Number(value), language, maxDecimals)}%`,
    readAmount: (text) => readAmount(withoutSymbol(text.trim()), language),
    readRate,
    typed: (cents) => formatCents(cents, language, true).replaceAll(group, ""),
    typedRate: (rate) => rate.replace(".", decimal),
  };
}
