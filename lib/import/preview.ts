import { mapInTurns, type Progress } from "@/lib/documents/progress";
import type { BookStore } from "@/lib/store/types";
import type { LoanSummary } from "@/shared/digest/types";
import { replayLoan, type Calendar, type LoanEvent } from "@/shared/lending";
import type { Cents, Day, Id } from "@/shared/primitives";
import { clientDetailsSchema, type Client, type LoanFile } from "@/shared/records";
import { derivedId } from "@/shared/rules/derivedId";
import { loanOf, type ImportedLoan } from "./loanOf";
import { People } from "./people";
import type { RowProblem } from "./problems";
import type { Reading } from "./readBook";
import type { ClientRow } from "./readClient";
import type { BookRow } from "./readRow";

/** The book that a file is brought into. */
export interface Destination {
  businessId: Id;
  today: Day;
  calendar: Calendar;
  clients: ReadonlyMap<Id, Client>;
  /** Closed ones too. */
  loans: readonly Pick<LoanSummary, "id" | "clientId" | "principal" | "startDate" | "closed">[];
  /** The loans that a deleted client took out of sight. They are still stored, so they cannot be added again. */
  hiddenLoans?(clientId: Id): Promise<LoanFile[]> | undefined;
}

export async function destinationOf(store: BookStore): Promise<Destination> {
  const loans = await store.allLoans();
  const { business, calendar, clients } = store.book();
  return {
    businessId: business.id,
    today: store.today(),
    calendar,
    clients,
    loans,
    hiddenLoans: (clientId) => (store.client(clientId)?.deletedAt ? store.loanFilesOf(clientId) : undefined),
  };
}

export interface PreviewRow {
  number: number;
  /** Shared by all the rows of one person, with the details of them all. */
  client: ClientRow & { id: Id; isNew: boolean };
  loan?: ImportedLoan & { id: Id; overdue: Cents; daysLate: number; sameAsRow?: number };
  /** False when the book already has what the row holds. */
  isNew: boolean;
  /** The client has a running loan that the file lacks, so this may be that loan with a figure corrected. */
  besideAnother?: boolean;
}

export interface Preview {
  rows: PreviewRow[];
  problems: RowProblem[];
}

/** Leaves out whatever the user may have been asked for, so that another answer does not make another loan. */
const likenessOf = (clientId: Id, loan: Pick<LoanSummary, "principal" | "startDate">): string =>
  [clientId, loan.principal, loan.startDate].join(" ");

const joinNotes = (...notes: (string | undefined)[]): string =>
  [...new Set(notes.flatMap((text) => text?.split("\n") ?? []))].join("\n");

function countUp(counts: Map<string, number>, key: string, step = 1): number {
  const count = (counts.get(key) ?? 0) + step;
  counts.set(key, count);
  return count;
}

/** A loan is already there if it has the row's id, or the same client, principal and start. */
async function markKnownLoans(rows: PreviewRow[], { loans, hiddenLoans }: Destination): Promise<void> {
  const hidden = await Promise.all(rows.flatMap((row) => hiddenLoans?.(row.client.id) ?? []));
  const inFile = new Set(rows.map((row) => row.loan?.id));
  const inBook = new Set([...loans, ...hidden.flat().map((file) => file.loan)].map((loan) => loan.id));
  const unclaimed = new Map<string, number>();
  for (const loan of loans) if (!inFile.has(loan.id)) countUp(unclaimed, likenessOf(loan.clientId, loan));
  for (const row of rows) {
    if (row.loan)
      row.isNew = !inBook.has(row.loan.id) && countUp(unclaimed, likenessOf(row.client.id, row.loan.terms), -1) < 0;
  }
  const isLeft = (loan: (typeof loans)[number]): boolean =>
    !loan.closed && (unclaimed.get(likenessOf(loan.clientId, loan)) ?? 0) > 0;
  const borrowers = new Set(loans.filter(isLeft).map((loan) => loan.clientId));
  for (const row of rows) if (row.loan && row.isNew && borrowers.has(row.client.id)) row.besideAnother = true;
}

/** Works out each row's client and loan, and saves nothing. Ids come from the content, so a row is added only once. */
export async function previewOf(
  reading: Reading,
  destination: Destination,
  progress: Progress = () => {},
): Promise<Preview> {
  const { businessId, today, calendar, clients } = destination;
  const people = new People(businessId, clients.values());
  const clientsOfFile = new Map<Id, PreviewRow["client"]>();
  const repeats = new Map<string, number>();
  const firstRows = new Map<string, number>();

  function previewRow({ number, client: details, loan: loanRow }: BookRow): PreviewRow | RowProblem {
    const loan = loanRow && loanOf(loanRow, calendar);
    if (loan && "cause" in loan) return { row: number, ...loan };
    if (loan && loan.paid > 0 && loan.terms.startDate > today)
      return { row: number, field: "startDate", cause: "paidBeforeStart" };
    const person = people.identify(details);
    if ("doubt" in person)
      return { row: number, field: person.doubt === "idOfAnother" ? "idNumber" : "name", cause: person.doubt };

    const client = clientsOfFile.get(person.id) ?? { ...details, id: person.id, isNew: !clients.has(person.id) };
    const notes = details.notes ? joinNotes(client.notes, details.notes) : client.notes;
    if (!clientDetailsSchema.shape.notes.safeParse(notes).success)
      return { row: number, field: "notes", cause: "tooLong" };
    client.notes = notes;
    for (const field of ["idNumber", "phone", "addressText", "area", "collector"] as const)
      client[field] ??= details[field];
    clientsOfFile.set(client.id, client);
    if (!loan) return { number, client, isNew: client.isNew };

    // What is paid is no part of the id, so the same book saved a week later adds nothing either.
    const likeness = [likenessOf(client.id, loan.terms), loan.terms.frequency, loan.terms.count].join(" ");
    const id = derivedId("loan", likeness, String(countUp(repeats, likeness)));
    const sameAsRow = firstRows.get(likeness);
    firstRows.set(likeness, sameAsRow ?? number);
    const opening: LoanEvent[] =
      loan.paid > 0 ? [{ id, kind: "opening", amount: loan.paid, paidOn: today, paidAt: "" }] : [];
    const { overdueAmount: overdue, daysLate } = replayLoan({ ...loan.terms, dueDates: loan.dueDates }, opening, today);
    return { number, client, loan: { ...loan, id, overdue, daysLate, sameAsRow }, isNew: true };
  }

  const results = await mapInTurns(reading.rows, previewRow, progress);
  const rows = results.filter((result) => "client" in result);
  await markKnownLoans(rows, destination);
  // A client who was deleted since an earlier import comes back only with something new.
  const withNews = new Set(rows.filter((row) => row.isNew).map((row) => row.client));
  for (const client of clientsOfFile.values()) client.isNew &&= withNews.has(client);
  const problems = [...reading.problems, ...results.filter((result) => "cause" in result)];
  return { rows, problems: problems.sort((one, other) => one.row - other.row) };
}
