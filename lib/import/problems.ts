import type { Field } from "./fields";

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
  | "balanceDisagrees"
  | "balanceSaysNothing"
  | "idOfAnother"
  | "whichClient";

export interface RowProblem {
  row: number;
  field: Field;
  cause: Cause;
}
