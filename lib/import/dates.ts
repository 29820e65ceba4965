import { daySchema, type Day } from "@/shared/primitives";
import { plain, type Cell } from "./cells";

export const DATE_ORDERS = ["dayFirst", "monthFirst"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTHS = [
  "january enero janeiro",
  "february febrero fevereiro",
  "march marzo marco",
  "april abril",
  "may mayo maio",
  "june junio junho",
  "july julio julho",
  "august agosto",
  "september septiembre setiembre setembro",
  "october octubre outubro",
  "november noviembre novembro",
  "december diciembre dezembro",
].map((names) => names.split(" "));

const WEEKDAY =
  /^(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?|lun(?:es)?|martes|mie(?:rcoles)?|jue(?:ves)?|vie(?:rnes)?|sab(?:ado)?|dom(?:ingo)?|(?:seg(?:unda)?|ter(?:ca)?|qua(?:rta)?|qui(?:nta)?|sex(?:ta)?)(?:-feira)?)\b/;
const TIME = /[t ]\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]\.? ?m\.?)? ?(?:z|[+-]\d\d:?\d\d)?$/;
/** Spreadsheets count days from 30 December 1899. Outside 1990 to 2079, a number is more likely something else. */
const SERIALS = { from: 32_874, to: 65_745 };

function dayOf(year: string, month: string | number, day: string): Day | undefined {
  const fullYear = year.length === 2 ? `${year < "70" ? "20" : "19"}${year}` : year;
  const text = `${fullYear}-${String(month).padStart(2, "0")}-${day.padStart(2, "0")}`;
  return daySchema.safeParse(text).data;
}

function fromSerial(serial: number): Day | undefined {
  if (serial < SERIALS.from || serial > SERIALS.to) return undefined;
  return new Date(Date.UTC(1899, 11, 30 + serial)).toISOString().slice(0, 10);
}

export function monthNamed(word: string): number {
  return word.length < 3 ? 0 : MONTHS.findIndex((names) => names.some((name) => name.startsWith(word))) + 1;
}

/** The order matters only where day and month are both numbers and the year comes last. */
export function readDay(cell: Cell, order: DateOrder): Day | undefined {
  const text = plain(cell).replace(TIME, "").replace(WEEKDAY, "");
  if (/^\d{5}([.,]\d+)?$/.test(text)) return fromSerial(parseInt(text, 10));
  if (/^20\d{6}$/.test(text)) return dayOf(text.slice(0, 4), text.slice(4, 6), text.slice(6));

  const parts = text
    .replace(/(\d)(?:st|nd|rd|th|o)\b|°/g, "$1")
    .replace(/[a-z]+/g, (word) => (/^(de|del|of)$/.test(word) ? " " : ` ${word} `))
    .split(/[ ,./-]+/)
    .filter(Boolean);
  if (parts.length !== 3) return undefined;
  const [first, second, third] = parts;
  if (/^\d{4}$/.test(first)) return dayOf(first, monthNamed(second) || second, third);
  if (monthNamed(first)) return dayOf(third, monthNamed(first), second);
  if (monthNamed(second)) return dayOf(third, monthNamed(second), first);
  return order === "dayFirst" ? dayOf(third, second, first) : dayOf(third, first, second);
}
