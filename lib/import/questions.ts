import { METHODS, RATE_PERIODS } from "@/shared/lending/terms";
import { DATE_ORDERS } from "./dates";
import { DECIMAL_MARKS } from "./numbers";

/** What a file can leave open, with the answers that each allows. */
export const QUESTIONS = {
  dateOrder: DATE_ORDERS,
  decimalMark: DECIMAL_MARKS,
  frequency: ["daily", "weekly", "biweekly", "halfMonthly", "monthly"],
  halfMonthly: ["fifteenthAndLast", "every15Days", "every14Days"],
  rateScale: ["percent", "fraction"],
  ratePeriod: ["loan", ...RATE_PERIODS],
  method: METHODS,
  balanceIs: ["everything", "principal"],
  progress: ["nothingPaid"],
} as const;

export type Topic = keyof typeof QUESTIONS;
export type Answers = { [Name in Topic]?: (typeof QUESTIONS)[Name][number] };

export interface Question {
  topic: Topic;
  /** The first cell that raised it. */
  example?: string;
  row?: number;
}

/** Notes that the file raises a question. Until it is answered, reading goes on with the first choice to find the rest. */
export type Ask = <Name extends Topic>(topic: Name, example?: string) => NonNullable<Answers[Name]>;
