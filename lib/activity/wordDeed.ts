import { activity } from "@/lib/i18n/messages/activity";
import { offsetFrom } from "@/lib/route/map";
import { dayOf } from "@/shared/days";
import type { Position } from "@/shared/primitives";
import { ROLES } from "@/shared/records";
import type { Deed } from "./deeds";
import { wordEdits, type Wording } from "./wordEdits";

export interface DeedText {
  title: string;
  /** Never a promised one, which would read as money that moved. */
  amount?: string;
  /** Its particulars, then each edit, then the reason that was given. */
  lines: string[];
}

/** A void or a decision of these kinds has a title of its own. */
const TITLED_KINDS = ["payment", "accepted", "dismissed"] as const;

function wordKind(kind: string, { t }: Wording): string | undefined {
  const role = ROLES.find((name) => name === kind);
  if (role) return t(`role.${role}`);
  return kind in activity.kind ? t(`activity.kind.${kind as keyof typeof activity.kind}`) : undefined;
}

function wordCount({ action }: Deed, count: number, { t }: Wording): string {
  if (action.startsWith("loan.")) return t("activity.instalments", { count });
  return action.startsWith("import.") ? t("activity.loans", { count }) : t("activity.clients", { count });
}

/** The one wording of a change, for the audit log and the unsent, rejected and held lists alike. */
export function wordDeed(deed: Deed, wording: Wording, timeZone: string): DeedText {
  const { t, format } = wording;
  const { action, details } = deed;
  const decides = action === "entry.void" || action === "held.decide";
  const outcome = TITLED_KINDS.find((kind) => kind === details.kind);
  const amount = details.amount === undefined ? undefined : format.money(details.amount);
  const isPromise = action === "visit.record";
  const particulars = [
    details.kind && !outcome && wordKind(details.kind, wording),
    details.receipt && t("activity.receipt", { number: details.receipt }),
    details.count && wordCount(deed, details.count, wording),
  ];
  if (details.day) {
    const day = format.day(details.day);
    if (isPromise) particulars.push(t("visits.promisedFor", { amount, day }));
    else if (action === "loan.moveDates") particulars.push(t("activity.fromDay", { day }));
    else if (action.startsWith("holiday.")) particulars.push(day);
    else if (details.day !== dayOf(deed.at, timeZone)) particulars.push(t("activity.forDay", { day }));
  }
  return {
    title: decides && outcome ? t(`activity.outcome.${outcome}`) : t(`activity.action.${action}`),
    amount: isPromise ? undefined : amount,
    lines: [
      particulars.filter(Boolean).join(" · "),
      ...wordEdits(details.changed ?? {}, wording),
      details.reason ? `“${details.reason}”` : "",
    ].filter(Boolean),
  };
}

/** A cheap phone's fix is often this far out. */
const NEAR_METRES = 100;

/** Coordinates mean little by themselves, so they come with the distance from the client's point where there is one. */
export function wordPlace(
  { lat, lng }: Deed,
  point: Partial<Position> | undefined,
  { t, format }: Wording,
): string | undefined {
  if (lat === undefined || lng === undefined) return undefined;
  const coordinates = `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
  if (point?.lat === undefined || point.lng === undefined) return coordinates;
  const { x, y } = offsetFrom({ lat: point.lat, lng: point.lng }, { lat, lng });
  const metres = Math.hypot(x, y);
  if (metres < NEAR_METRES) return `${coordinates} · ${t("activity.atClient")}`;
  const distance =
    metres < 2000
      ? `${format.number(Math.round(metres / 50) * 50)} m`
      : `${format.number(Math.round(metres / 1000))} km`;
  return `${coordinates} · ${t("activity.fromClient", { distance })}`;
}
