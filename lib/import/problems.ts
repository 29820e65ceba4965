import type { Field, Payment } from "./fields";

export type Cause =
  | "empty"
  | "tooLong"
  | "spreadsheetError"
  | "lostDigits"
  | "extraCells"
  | "nameOnly"
  | "notAmount"
  | "zero"
  | "notCount"
  | "unevenTerm"
  | "notDate"
  | "notRate"
  | "notFrequency"
  | "notMethod"
  | "notRatePeriod"
  | "needsRate"
  | "belowPrincipal"
  | "overLimit"
  | "instalmentDisagrees"
  | "totalDisagrees"
  | "beforeStart"
  | "paidBeforeStart"
  | "overTotal"
  | "overCount"
  | "overPrincipal"
  | "countDisagrees"
  | "marksAmongAmounts"
  | "balanceDisagrees"
  | "balanceSaysNothing"
  | "idOfAnother"
  | "whichClient";

export interface Fault {
  field: Field | Payment;
  cause: Cause;
}

export interface RowProblem extends Fault {
  row: number;
}

export const rowsOf = (problems: readonly RowProblem[]): number[] => [...new Set(problems.map(({ row }) => row))];
