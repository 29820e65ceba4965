import type { Tone } from "@/constants/theme";
import type { Slip } from "@/lib/documents/slip";
import type { Translate } from "@/lib/i18n";
import type { Book } from "@/lib/store/types";
import type { Format } from "@/shared/format";
import type { Cents, Id } from "@/shared/primitives";
import type { Member } from "@/shared/records";
import type { CashDay, ClosedDay } from "./cashDay";
import { handedIn, isOwnCount, type Verdict } from "./count";
import { BAG_KINDS, BAG_SIGN, total } from "./sums";

/** The screen and the printed close are laid out from the same rows. */
export interface StatementRow {
  label: string;
  value: string;
  strong?: boolean;
  tone?: Tone;
}

export interface Wording {
  t: Translate;
  format: Format;
}

export function nameOf(members: readonly Member[], id: Id): string {
  return members.find((member) => member.id === id)?.name ?? "";
}

export function signed(cents: Cents, format: Format): string {
  return (cents > 0 ? "+" : "") + format.money(cents);
}

function boxRow(fromBox: Cents, { t, format }: Wording): StatementRow {
  const label = t(`cash.difference.${fromBox > 0 ? "fromBox" : "toBox"}`);
  return { label, value: format.money(Math.abs(fromBox)), strong: true, tone: "info" };
}

export function verdictRow({ difference, fromBox }: Verdict, { t, format }: Wording): StatementRow {
  if (difference === 0 && fromBox !== 0) return boxRow(fromBox, { t, format });
  const kind = difference === 0 ? "exact" : difference < 0 ? "short" : "over";
  const tone = ({ exact: "success", short: "danger", over: "warning" } as const)[kind];
  return { label: t(`cash.difference.${kind}`), value: format.money(Math.abs(difference)), strong: true, tone };
}

export function verdictNote(verdict: Verdict, wording: Wording): { message: string; tone?: Tone } {
  const { label, value, tone } = verdictRow(verdict, wording);
  return { message: verdict.difference || verdict.fromBox ? `${label} ${value}` : wording.t("cash.close.exact"), tone };
}

export function teamRows(days: readonly CashDay[], { t, format }: Wording): StatementRow[] {
  const ofAll = (amountOf: (day: CashDay) => Cents) => format.money(total(days.map(amountOf)));
  return [
    { label: t("cash.sum.collected"), value: ofAll(({ sums }) => sums.collected) },
    {
      label: t("cash.team.toHandIn"),
      value: ofAll(({ sums, closed }) => (closed?.close.confirmed ? 0 : Math.max(0, sums.expected))),
    },
    { label: t("cash.handedIn"), value: ofAll(({ closed }) => closed?.close.confirmed?.received ?? 0) },
  ];
}

/** The three amounts that sum a day up as it stands now. */
export function headlineRows({ sums, closed }: CashDay, wording: Wording): StatementRow[] {
  const { t, format } = wording;
  const expected = { label: t("cash.expected"), value: format.money(sums.expected) };
  if (closed) return [expected, handInRow(closed, wording), verdictRow(closed, wording)];
  return [
    { label: t("cash.cameIn"), value: format.money(sums.float + sums.collected) },
    { label: t("cash.wentOut"), value: format.money(sums.lent + sums.refund + sums.expense) },
    expected,
  ];
}

function handInRow({ close }: ClosedDay, { t, format }: Wording): StatementRow {
  const label = close.confirmed && !isOwnCount(close) ? t("cash.handedIn") : t("cash.counted");
  return { label, value: format.money(handedIn(close)) };
}

/** The day's sum, which a close freezes together with its count. */
export function sumRows({ sums: current, closed }: CashDay, wording: Wording): StatementRow[] {
  const { t, format } = wording;
  const sums = closed?.sums ?? current;
  const rows: StatementRow[] = BAG_KINDS.filter((kind) => kind !== "refund" || sums.refund > 0).map((kind) => ({
    label: t(`cash.sum.${kind}`),
    value: format.money(BAG_SIGN[kind] * sums[kind]),
  }));
  rows.push({ label: t("cash.sum.expected"), value: format.money(sums.expected), strong: true });
  if (!closed) return rows;
  const counted = { label: t("cash.counted"), value: format.money(closed.close.counted) };
  return [...rows, counted, verdictRow(closed.atClose, wording)];
}

export function transferRows({ sums: current, closed }: CashDay, { t, format }: Wording): StatementRow[] {
  const sums = closed?.sums ?? current;
  return (["transfersIn", "transfersOut"] as const)
    .filter((way) => sums[way] > 0)
    .map((way) => ({ label: t(`cash.sum.${way}`), value: format.money(sums[way]) }));
}

export function adjustmentRows({ closed }: CashDay, clients: Book["clients"], { t, format }: Wording): StatementRow[] {
  return (closed?.adjustments ?? []).map(({ cause, line, effect }) => {
    const what = [
      t(`cash.kind.${line.kind}`),
      line.tender === "transfer" && `${t("cash.lines.transfer")} ${format.money(line.amount)}`,
      line.clientId && clients.get(line.clientId)?.name,
    ];
    const label = t(`cash.adjustment.${cause}`, { what: what.filter(Boolean).join(" · ") });
    return { label, value: signed(effect, format) };
  });
}

/** Where the day stands after what followed its close. */
export function outcomeRows({ sums, closed }: CashDay, wording: Wording): StatementRow[] {
  if (!closed) return [];
  const { close, adjustments, difference, fromBox } = closed;
  const outcome = [handInRow(closed, wording), verdictRow(closed, wording)];
  if (difference !== 0 && fromBox !== 0) outcome.push(boxRow(fromBox, wording));
  const wasCountedAgain = isOwnCount(close) ? handedIn(close) !== close.counted : close.confirmed;
  if (adjustments.length === 0) return wasCountedAgain ? outcome : [];
  const { t, format } = wording;
  return [{ label: t("cash.adjustment.expected"), value: format.money(sums.expected), strong: true }, ...outcome];
}

export function closeSlipOf(
  cashDay: CashDay,
  { close }: ClosedDay,
  { business, members, clients }: Pick<Book, "business" | "members" | "clients">,
  wording: Wording,
): Slip {
  const { t, format } = wording;
  const name = nameOf(members, close.memberId);
  const heading = [
    { label: isOwnCount(close) ? t("role.owner") : t("terms.collector"), value: name },
    { label: t("cash.close.closedAt"), value: format.dateTime(close.createdAt) },
  ];
  if (close.confirmed && !isOwnCount(close)) {
    heading.push({ label: t("cash.confirmedBy"), value: nameOf(members, close.confirmed.by) });
  }
  return {
    business: business.name,
    logoKey: business.logoKey,
    title: t("cash.close.slip"),
    reference: format.day(close.day),
    headline: { label: t("cash.close.counted"), value: format.money(close.counted) },
    sections: [
      heading,
      sumRows(cashDay, wording),
      transferRows(cashDay, wording),
      adjustmentRows(cashDay, clients, wording),
      outcomeRows(cashDay, wording),
    ].filter((rows) => rows.length > 0),
    footer: close.note,
    fileName: `${t("cash.close.slip")} ${close.day} ${name}`,
  };
}
