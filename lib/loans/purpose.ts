import type { Book } from "@/lib/store/types";
import type { Format } from "@/shared/format";
import type { Cents, Day, Id } from "@/shared/primitives";
import type { LoanFile, Settlement } from "@/shared/records";
import {
  BLANK_AMOUNTS,
  BLANK_TERMS,
  LAST_TERMS,
  lastTermsSchema,
  valuesOfTerms,
  type LoanFormValues,
  type TermValues,
} from "./formValues";

/** What the loan form was opened for. A renewal's `balance` is the old loan's payoff today. */
export type Purpose =
  | { kind: "simulate" }
  | { kind: "create"; clientId?: Id; fromNotebook?: boolean }
  | { kind: "edit"; file: LoanFile }
  | { kind: "renew"; file: LoanFile; balance: Cents };

/** The part of the principal that closes an earlier loan. */
export function keptBack(purpose: Purpose): Cents {
  if (purpose.kind === "renew") return purpose.balance;
  return purpose.kind === "edit" ? (purpose.file.loan.renews?.balance ?? 0) : 0;
}

export function openingOf(purpose: Purpose): Settlement | undefined {
  const entries = purpose.kind === "edit" ? purpose.file.entries : [];
  return entries.find((entry): entry is Settlement => entry.kind === "opening" && !entry.voidedAt);
}

function startingTerms(purpose: Purpose, { preferences, calendar }: Book, today: Day, format: Format): TermValues {
  if (purpose.kind === "edit") return valuesOfTerms(purpose.file.loan.terms, format);
  if (purpose.kind === "renew") {
    return { ...valuesOfTerms(purpose.file.loan.terms, format), startDate: today, firstDueDate: "", customDates: [] };
  }
  const last = lastTermsSchema.safeParse(preferences[LAST_TERMS]).data;
  if (last) return { ...valuesOfTerms(last.terms, format, last.quote), ...BLANK_AMOUNTS, startDate: today };
  return {
    ...BLANK_TERMS,
    startDate: today,
    skipHolidays: calendar.holidays.length + calendar.restWeekdays.length > 0,
  };
}

const BLANK_LOAN = {
  ...BLANK_AMOUNTS,
  clientId: "",
  clientName: "",
  isNewClient: false,
  phone: "",
  idNumber: "",
  addressText: "",
  paidCount: "",
  paidAmount: "",
} satisfies Partial<LoanFormValues>;

/** A start left at today, or at the last loan's, would silently give a notebook's loan the wrong arrears. */
const FROM_NOTEBOOK = { underWay: true, startDate: "" };

/** What "save and add another" leaves: the terms and the area, which often repeat down a notebook's page. */
export function valuesForAnother(values: LoanFormValues): LoanFormValues {
  return { ...values, ...BLANK_LOAN, ...FROM_NOTEBOOK };
}

export function startingValues(purpose: Purpose, book: Book, today: Day, format: Format): LoanFormValues {
  const { me } = book;
  const opening = openingOf(purpose);
  const clientId = "file" in purpose ? purpose.file.loan.clientId : purpose.kind === "create" && purpose.clientId;
  return {
    ...BLANK_LOAN,
    ...startingTerms(purpose, book, today, format),
    clientId: clientId && book.clients.has(clientId) ? clientId : "",
    areaId: (me.role === "collector" && me.areaIds[0]) || "",
    underWay: purpose.kind === "edit" && !purpose.file.loan.handedOver,
    paidAs: opening ? "paidAmount" : "paidCount",
    paidAmount: opening ? format.typed(opening.amount) : "",
    memberId: me.id,
    tender: "cash",
    ...(purpose.kind === "create" && purpose.fromNotebook && FROM_NOTEBOOK),
  };
}
