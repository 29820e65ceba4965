import { dayNumber } from "@/shared/days";
import { isUntouched, unpaidOf } from "@/shared/lending/account";
import type { Cents, Day } from "@/shared/primitives";
import type { LoanFile } from "@/shared/records";
import { presentDayOf, runFile } from "./file";
import { judgePromises, visitsOf } from "./promises";

/** How a client pays. Instalments settled with no cash count neither as on time nor as late. */
export interface PayingHabit {
  /** Instalments paid by their day, paid after it, and past it and still unpaid. */
  onTime: number;
  late: number;
  overdue: number;
  worstDaysLate: number;
  promisesKept: number;
  promisesBroken: number;
  writtenOff: Cents;
  loansPaid: number;
}

function addLoan(habit: PayingHabit, file: LoanFile, today: Day): void {
  const run = runFile(file, presentDayOf(file, today));
  for (const row of run.rows) {
    const isPaid = unpaidOf(row) === 0;
    if (isPaid ? row.settled > 0 || isUntouched(row) : run.closed) continue;
    const daysLate = (isPaid ? row.paidOn : dayNumber(today)) - row.due;
    if (daysLate > 0) habit[isPaid ? "late" : "overdue"]++;
    else if (isPaid) habit.onTime++;
    habit.worstDaysLate = Math.max(habit.worstDaysLate, daysLate);
  }
  for (const { status } of judgePromises(visitsOf(file), run, today)) {
    if (status === "kept") habit.promisesKept++;
    if (status === "broken") habit.promisesBroken++;
  }
  for (const { event, toPrincipal, toInterest, toCharges } of run.movements) {
    if (event.kind === "writeOff") habit.writtenOff += toPrincipal + toInterest + toCharges;
  }
  if (run.closed && run.closed.by !== "cancellation" && run.closed.by !== "writeOff") habit.loansPaid++;
}

export function payingHabit(files: readonly LoanFile[], today: Day): PayingHabit {
  const habit = {
    onTime: 0,
    late: 0,
    overdue: 0,
    worstDaysLate: 0,
    promisesKept: 0,
    promisesBroken: 0,
    writtenOff: 0,
    loansPaid: 0,
  };
  for (const file of files) if (!file.loan.deletedAt) addLoan(habit, file, today);
  return habit;
}
