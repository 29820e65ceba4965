import { MAX_INSTALMENTS, METHODS, percentSchema, RATE_PERIODS } from "@/shared/lending/terms";
import { DATE_ORDERS } from "./dates";
import { DECIMAL_MARKS } from "./numbers";

/** What a file can leave open, with the answers that each allows. */
export const CHOICES = {
  dateOrder: DATE_ORDERS,
  decimalMark: DECIMAL_MARKS,
  frequency: ["daily", "weekly", "biweekly", "halfMonthly", "monthly"],
  halfMonthly: ["fifteenthAndLast", "every15Days", "every14Days"],
  termUnit: ["instalments", "days", "weeks", "months"],
  rateScale: ["percent", "fraction"],
  ratePeriod: ["loan", ...RATE_PERIODS],
  method: METHODS,
  balanceIs: ["everything", "principal"],
  markedRepaid: ["repaid", "stillOwed"],
  payments: ["addUp", "leaveOut"],
  cross: ["missed", "instalmentPaid"],
  progress: ["nothingPaid"],
} as const;

/** Figures that can be typed once for all rows when the file has no column for them. Each reads what was typed. */
export const FIGURES = {
  count: (text: string): string | undefined =>
    /^[1-9]\d*$/.test(text) && Number(text) <= MAX_INSTALMENTS ? text : undefined,
  rate: (text: string): string | undefined => percentSchema.safeParse(text.replace(",", ".").replace(/ ?%$/, "")).data,
};

export type Choice = keyof typeof CHOICES;
export type Figure = keyof typeof FIGURES;
export type Topic = Choice | Figure;
/** In the order in which they are asked. */
export const TOPICS = Object.keys({ ...FIGURES, ...CHOICES }) as Topic[];
export const isFigure = (topic: string): topic is Figure => Object.hasOwn(FIGURES, topic);

export type Answers = { [Name in Choice]?: (typeof CHOICES)[Name][number] } & { [Name in Figure]?: string };

export interface Question {
  topic: Topic;
  /** The first cell that raised it. */
  example?: string;
  row?: number;
}

/** Notes that the file raises a question. Until a choice is made, reading goes on with the first to find the rest. */
export interface Ask {
  <Name extends Choice>(topic: Name, example?: string): (typeof CHOICES)[Name][number];
  (topic: Figure): string | undefined;
}
