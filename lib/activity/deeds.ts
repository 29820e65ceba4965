import type { Book } from "@/lib/store/types";
import type { Change, ChangeName } from "@/shared/changes";
import type { Id } from "@/shared/primitives";
import { receiptNumberOf, type AuditEntry, type Client, type LoanEntry, type LoanFile } from "@/shared/records";

/** Something that a member did, whether it is known from the audit log, from a change or from the records it left. */
export type Deed = Pick<
  AuditEntry,
  "id" | "action" | "memberId" | "at" | "details" | "clientId" | "loanId" | "lat" | "lng"
> & {
  entityId?: Id;
};
type Details = Deed["details"];

function detailsOf({ name, body }: Change): Details {
  switch (name) {
    case "loan.create":
    case "loan.edit":
    case "loan.renew":
      return { amount: body.terms.principal, count: body.terms.count };
    case "payment.take":
      return { amount: body.amount, day: body.paidOn, receipt: receiptNumberOf(body) };
    case "visit.record":
      return { kind: body.outcome, reason: body.note, ...body.promise };
    case "loan.moveDates":
      return { count: body.dates.length, day: body.dates[0].dueDate, reason: body.reason };
    case "loan.forgive":
      return { kind: body.kind, amount: body.amount, reason: body.reason };
    case "loan.refund":
      return { amount: body.amount };
    case "cash.record":
      return { kind: body.kind, amount: body.amount, day: body.day, reason: body.note };
    case "cash.close":
      return { amount: body.counted, day: body.day, reason: body.note };
    case "cash.confirm":
      return { amount: body.received };
    case "holiday.add":
      return { subject: body.label, day: body.date };
    case "import.start":
      return { subject: body.fileName, count: body.loanCount };
    case "clients.assign":
      return { count: body.ids.length };
    case "route.handOver":
      return { changed: { collectorId: [body.fromMemberId, body.toMemberId] } };
    case "held.decide":
      return { kind: body.accept ? "accepted" : "dismissed" };
    case "business.edit":
    case "client.edit":
    case "member.edit":
      return {
        changed: Object.fromEntries(Object.entries(body.patch).map(([field, value]) => [field, [null, value]])),
      };
    default:
      return { ...("name" in body && { subject: body.name }), ...("reason" in body && { reason: body.reason }) };
  }
}

/** Tells of changes that may not be in the book: a refused payment's client can exist only in another refused change. */
export function changeTeller(
  book: Pick<Book, "members" | "areas" | "clients" | "loans" | "held" | "rejected">,
): (change: Change, memberId: Id) => Deed {
  const names = new Map<Id, string>([...book.members, ...book.areas].map(({ id, name }) => [id, name]));
  const borrowers = new Map<Id, Id | undefined>();
  const payments = new Map<Id, Details>();
  const borrowerOf = (loanId: Id): Id | undefined => book.loans.get(loanId)?.clientId ?? borrowers.get(loanId);
  for (const { change } of [...book.held, ...book.rejected]) {
    if (change.name === "client.create") names.set(change.body.id, change.body.name);
    if (change.name === "payment.take")
      payments.set(change.id, { amount: change.body.amount, receipt: receiptNumberOf(change.body) });
    if (change.name === "loan.create") borrowers.set(change.body.id, change.body.clientId);
    if (change.name === "loan.renew") borrowers.set(change.body.id, borrowerOf(change.body.loanId));
  }

  return (change, memberId) => {
    const { id, name: action, at, body, position } = change;
    const entityId = "id" in body ? body.id : "entryId" in body ? body.entryId : id;
    const loanId = "loanId" in body ? body.loanId : action.startsWith("loan.") ? entityId : undefined;
    const clientId =
      "clientId" in body ? body.clientId : action.startsWith("client.") ? entityId : loanId && borrowerOf(loanId);
    const subject = book.clients.get(clientId ?? "")?.name ?? names.get(clientId ?? entityId);
    return {
      id,
      action,
      memberId,
      at,
      entityId,
      loanId,
      clientId,
      ...position,
      details: { subject, ...payments.get(entityId), ...detailsOf(change) },
    };
  };
}

function madeBy(entry: LoanEntry): [ChangeName, Details] | undefined {
  switch (entry.kind) {
    case "payment":
      return ["payment.take", { amount: entry.amount, day: entry.paidOn, receipt: receiptNumberOf(entry) }];
    case "visit":
      return ["visit.record", { kind: entry.outcome, reason: entry.note, ...entry.promise }];
    case "refund":
      return ["loan.refund", { amount: entry.amount }];
    case "cancellation":
      return ["loan.cancel", { reason: entry.reason }];
    case "datesMoved":
      return ["loan.moveDates", { count: entry.dates.length, day: entry.dates[0].dueDate, reason: entry.reason }];
    case "renewal":
      return ["loan.renew", {}];
    case "opening":
      return undefined;
    default:
      return ["loan.forgive", { kind: entry.kind, amount: entry.amount, reason: entry.reason }];
  }
}

const deedKey = ({ action, entityId }: Pick<Deed, "action" | "entityId">): string => `${action} ${entityId}`;
const recorded = (deed: Omit<Deed, "id">): Deed => ({ id: deedKey(deed), ...deed });

function deedsOfEntry(entry: LoanEntry, clientId: Id): Deed[] {
  const [action, details] = madeBy(entry) ?? [];
  if (!action || !details) return [];
  const about = { clientId, loanId: entry.loanId, entityId: entry.id };
  const deeds: Omit<Deed, "id">[] = [
    {
      ...about,
      action,
      details,
      memberId: entry.createdBy,
      at: entry.kind === "visit" ? entry.at : entry.paidAt,
      ...(entry.kind === "payment" && { lat: entry.lat, lng: entry.lng }),
      ...(entry.kind === "renewal" && { entityId: entry.renewedAs }),
    },
  ];
  const target = { kind: entry.kind, amount: details.amount, receipt: details.receipt };
  if (entry.kind === "payment" && entry.voidRequest) {
    const { at, reason } = entry.voidRequest;
    deeds.push({
      ...about,
      action: "payment.requestVoid",
      memberId: entry.collectorId,
      at,
      details: { ...target, reason },
    });
  }
  if (entry.voidedAt && entry.voidedBy) {
    const { voidedAt: at, voidedBy: memberId, voidReason: reason } = entry;
    deeds.push({ ...about, action: "entry.void", memberId, at, details: { ...target, reason } });
  }
  return deeds.map(recorded);
}

/** What a loan's own records tell of its history, which is all of it but the edits. */
export function deedsOfLoan({ loan, entries }: LoanFile): Deed[] {
  const { id, clientId, createdBy: memberId, createdAt: at, terms } = loan;
  const action = loan.renews ? "loan.renew" : "loan.create";
  return [
    recorded({
      action,
      entityId: id,
      loanId: id,
      clientId,
      memberId,
      at,
      details: { amount: terms.principal, count: terms.count },
    }),
    ...entries.flatMap((entry) => deedsOfEntry(entry, clientId)),
  ];
}

export function deedOfClient({ id, createdBy: memberId, createdAt: at }: Client): Deed {
  return recorded({ action: "client.create", entityId: id, clientId: id, memberId, at, details: {} });
}

/** Newest first and each deed once: the server's account of it wins, then the unsent change's, then the records'. */
export function mergeDeeds(
  audited: readonly Deed[],
  unsent: readonly Deed[],
  fromRecords: readonly Deed[] = [],
): Deed[] {
  const auditedIds = new Set(audited.map((deed) => deed.id));
  // A void names only its entry, and the records know the amount.
  const detailsByKey = new Map(fromRecords.map((deed) => [deed.id, deed.details]));
  const waiting = unsent
    .filter((deed) => !auditedIds.has(deed.id))
    .map((deed) => ({ ...deed, details: { ...detailsByKey.get(deedKey(deed)), ...deed.details } }));
  const known = [...waiting.reverse(), ...audited];
  const keys = new Set(known.map(deedKey));
  const rest = fromRecords.filter((deed) => !keys.has(deed.id) && keys.add(deed.id));
  return [...known, ...rest].sort((one, other) => (one.at === other.at ? 0 : one.at < other.at ? 1 : -1));
}
