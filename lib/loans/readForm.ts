import { clientFormSchema } from "@/lib/clients/form";
import type { Translate } from "@/lib/i18n";
import { unreadableAmount } from "@/lib/i18n/unreadableAmount";
import type { Format } from "@/shared/format";
import {
  buildSchedule,
  replayLoan,
  scheduleTotals,
  type Calendar,
  type LoanState,
  type LoanTerms,
  type ScheduledInstalment,
} from "@/shared/lending";
import { can } from "@/shared/permissions";
import type { Cents, Day } from "@/shared/primitives";
import type { Member } from "@/shared/records";
import { fieldReader, type FieldReader } from "./fieldReader";
import { newClientOf, type FormErrors, type LoanFormValues } from "./formValues";
import { keptBack, type Purpose } from "./purpose";
import { readTerms } from "./readTerms";

export interface FormContext {
  purpose: Purpose;
  me: Member;
  calendar: Calendar;
  today: Day;
  t: Translate;
  format: Format;
}

export interface ProposedLoan {
  terms: LoanTerms;
  schedule: ScheduledInstalment[];
  alreadyPaid: Cents;
}

export interface FormReading {
  /** There as soon as the terms make sense, even if the loan cannot be saved yet. */
  proposed?: ProposedLoan;
  errors: FormErrors;
}

function checkClient(values: LoanFormValues, read: FieldReader, t: Translate): void {
  if (!values.isNewClient) return values.clientId ? undefined : read.fail("clientId", t("loanForm.error.client"));
  for (const {
    path: [field],
    message,
  } of clientFormSchema.safeParse(newClientOf(values)).error?.issues ?? []) {
    read.fail(field === "name" ? "clientId" : (field as keyof LoanFormValues), message);
  }
}

/** The picker keeps a collector from back-dating, but a simulation that becomes a loan may start on any day. */
function checkStart(
  { startDate }: LoanFormValues,
  read: FieldReader,
  { purpose, me, today, t, format }: FormContext,
): void {
  if (purpose.kind === "create" && !can(me, "manage") && startDate < today) {
    read.fail("startDate", t("invalid.tooEarly", { day: format.day(today) }));
  }
}

function checkPrincipal(principal: Cents, read: FieldReader, { purpose, me, t, format }: FormContext): void {
  const most = can(me, "manage") ? Infinity : (me.lendingLimit ?? 0);
  const least = keptBack(purpose);
  if (principal > most) read.fail("principal", t("loanForm.error.overLimit", { most: format.money(most) }));
  if (principal < least) read.fail("principal", t("loanForm.error.underBalance", { least: format.money(least) }));
}

function readAlreadyPaid(
  values: LoanFormValues,
  schedule: ScheduledInstalment[],
  read: FieldReader,
  { t, format }: FormContext,
): Cents | undefined {
  if (!values.underWay || values[values.paidAs].trim() === "") return 0;
  if (values.paidAs === "paidCount") {
    return scheduleTotals(schedule.slice(0, read.whole("paidCount", 0, schedule.length) ?? 0)).total;
  }
  const amount = format.readAmount(values.paidAmount);
  const { total } = scheduleTotals(schedule);
  if (amount === undefined) return read.fail("paidAmount", unreadableAmount(t, format));
  return amount <= total
    ? amount
    : read.fail("paidAmount", t("loanForm.error.overPaid", { total: format.money(total) }));
}

export function readLoanForm(values: LoanFormValues, context: FormContext): FormReading {
  const read = fieldReader(values, context.t, context.format);
  const saves = context.purpose.kind !== "simulate";
  if (saves) checkClient(values, read, context.t);
  const principal = read.amount("principal");
  if (saves && principal) checkPrincipal(principal, read, context);
  const terms = readTerms(values, read);
  checkStart(values, read, context);
  if (!terms) return { errors: read.errors };

  const schedule = buildSchedule(terms, context.calendar);
  const alreadyPaid = readAlreadyPaid(values, schedule, read, context) ?? 0;
  return { proposed: { terms, schedule, alreadyPaid }, errors: read.errors };
}

export function stateOnceSaved({ terms, schedule, alreadyPaid }: ProposedLoan, today: Day): LoanState {
  const dueDates = schedule.map((instalment) => instalment.dueDate);
  const opening = { kind: "opening", id: "", paidOn: today, paidAt: "", amount: alreadyPaid } as const;
  return replayLoan({ ...terms, dueDates }, [opening], today);
}
