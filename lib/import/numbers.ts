import { MAX_CENTS, type Cents } from "@/shared/primitives";
import { plain, type Cell } from "./cells";
import { readTermUnit } from "./words";

export const DECIMAL_MARKS = [",", "."] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

export const CURRENCY_WORDS = (
  "usd eur gbp cop mxn brl ars clp pen pyg uyu bob dop gtq hnl nio crc ves inr php ngn kes aoa mzn " +
  "peso pesos real reais sol soles dollar dollars dolar dolares euro euros quetzales lempiras colones guaranies bolivianos"
).split(" ");

const SIGN = `[a-z]{0,3}\\p{Sc}|(?:${CURRENCY_WORDS.join("|")}|bs|gs|rs|kz|kshs?|lps)(?![a-z])\\.?`;
const SIGN_BEFORE = new RegExp(`^(?:(?:${SIGN}|(?:[sb]/|[qlp])\\.?) ?){1,2}`, "u");
/** Amounts are also closed with a stroke: 6,250/= in East Africa, 500/- in India, 500.000= in Colombia. */
const SIGN_AFTER = new RegExp(`(\\d) ?(?:${SIGN}|/[=-]|=)$`, "u");

/** Thousands come in threes, or the Indian way: 1,25,000. An apostrophe marks millions in Colombia: 1'250.000. */
const SHAPES: Record<DecimalMark, RegExp> = {
  ".": /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d+))?$/,
  ",": /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d+))?$/,
};
const LONGEST_NUMBER = 60;
/** The accounting format shows zero as a dash beside the currency sign. */
const NOTHING = /^(?:[a-z]{0,3}\p{Sc} ?-|- ?\p{Sc}|nil|none|nada|ningun[oa]|nenhuma?)$/u;

/** The number times 10^places, rounded half up on its digits, since a float would round 1.005 down. */
function scaled(text: string, mark: DecimalMark, places: number): number | undefined {
  const [, figures, exponent = "0"] = /^(.*?)(?:e([+-]?\d{1,2}))?$/.exec(text) ?? [];
  const parts = figures && text.length <= LONGEST_NUMBER && SHAPES[mark].exec(figures);
  if (!parts || (figures !== text && /\D/.test(parts[1]))) return undefined;
  const whole = parts[1].replace(/\D/g, "");
  const kept = whole.length + Number(exponent) + places;
  if (kept < 0) return 0;
  const digits = (whole + (parts[2] ?? "")).padEnd(kept + 1, "0");
  return Number(digits.slice(0, kept)) + (digits[kept] >= "5" ? 1 : 0);
}

/** Drops the noise that a formula leaves in a float, which can also make a balance of nothing slightly negative. */
const written = (number: number): string => String(Number(number.toFixed(6)));

export function readAmount(cell: Cell, mark: DecimalMark): Cents | undefined {
  const cents =
    typeof cell === "number"
      ? scaled(written(cell), ".", 2)
      : scaled(plain(cell).replace(NOTHING, "0").replace(SIGN_BEFORE, "").replace(SIGN_AFTER, "$1"), mark, 2);
  return cents !== undefined && cents <= MAX_CENTS ? cents : undefined;
}

function readWhole(text: string): number | undefined {
  const [hundredths, ...others] = DECIMAL_MARKS.flatMap((mark) => scaled(text, mark, 2) ?? []);
  return hundredths % 100 === 0 && others.every((other) => other === hundredths) ? hundredths / 100 : undefined;
}

const LENGTH = /^([\d.,]+(?:e[+-]?\d+)?) ?([a-z]*)\.?$/;
const QUOTE = /^(\d+ ?(?:x|[a-z]+(?= de | of )))(?: de | of | )?(\D{0,4}[\d.,]+)$/;
const OUT_OF = /^(\d+) ?(?:\/|de|of) ?(\d+)$/;

/** A whole number and the word after it, as in "24", "24x de 50" or "14 semanas". */
export function readLength(cell: Cell): { number: number; unit: string } | undefined {
  const [, figures = "", unit = ""] = LENGTH.exec(plain(cell).replace(QUOTE, "$1")) ?? [];
  const number = readWhole(figures);
  return number === undefined ? undefined : { number, unit };
}

/** The 50 of "24x de 50". */
export function readQuoted(cell: Cell, mark: DecimalMark): Cents | undefined {
  return readAmount(QUOTE.exec(plain(cell))?.[2] ?? "", mark);
}

/** Instalments paid are also written out of the whole: "5/10" or "5 de 10". */
export function readPaidCount(cell: Cell): number | undefined {
  const length = readLength(plain(cell).replace(NOTHING, "0").replace(OUT_OF, "$1"));
  return length && (!length.unit || readTermUnit(length.unit) === "instalments") ? length.number : undefined;
}

/** The 10 of "5/10". */
export function readOutOf(cell: Cell): number | undefined {
  return readWhole(OUT_OF.exec(plain(cell))?.[2] ?? "");
}

/** A percentage and whatever follows it, such as "monthly". No rate has thousands, so either mark is the decimal one. */
export function readPercent(cell: Cell): { pct: string; rest: string } | undefined {
  const text = typeof cell === "number" ? written(cell) : plain(cell);
  const parts = /^(\d{1,9}(?:[.,]\d+)?|[.,]\d+) ?%? ?([a-z/][a-z. ]*)?$/.exec(text);
  const units = parts ? scaled(parts[1].replace(",", "."), ".", 4) : undefined;
  return parts && units !== undefined ? { pct: String(units / 10_000), rest: parts[2] ?? "" } : undefined;
}
