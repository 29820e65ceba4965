export { DIGEST_VERSION, digestLoan, type LoanDigest } from "./digest";
export {
  dayOfEntry,
  isOpen,
  moneyEntriesOf,
  paymentIn,
  paymentsOf,
  presentDayOf,
  replayFile,
  replayToday,
} from "./file";
export { payingHabit, type PayingHabit } from "./habit";
export { ledgerOf } from "./ledger";
export * from "./preview";
export { promisesOf, type PromiseStatus, type PromiseToPay } from "./promises";
export { runningOnTotals } from "./runningOn";
export * from "./scope";
export { comingInstalments, duesOf, standingOf, summaryOf } from "./summary";
export { addLine, addTotals, emptyTotals, isEmptyTotal, TOTAL_FIELDS } from "./totals";
export * from "./types";
