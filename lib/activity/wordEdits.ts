import { LANGUAGE_OPTIONS } from "@/constants/languages";
import type { Translate } from "@/lib/i18n";
import { activity } from "@/lib/i18n/messages/activity";
import type { Format } from "@/shared/format";
import type { Frequency, Method, RatePeriod } from "@/shared/lending/terms";
import type { Id } from "@/shared/primitives";
import type { Area, Member, Role } from "@/shared/records";

export interface Wording {
  t: Translate;
  format: Format;
  members: readonly Member[];
  areas: readonly Area[];
}

type EditedField = keyof typeof activity.field;

export function memberName(id: Id, { t, members }: Pick<Wording, "t" | "members">): string {
  return members.find((member) => member.id === id)?.name || t("activity.someone");
}

/** Undefined for a value that says nothing in a line of text, such as a logo's key. */
function wordValue(field: EditedField, value: unknown, wording: Wording): string | undefined {
  const { t, format, areas } = wording;
  if (Array.isArray(value)) {
    if (field === "customDates") return undefined;
    return value.map((item) => wordValue(field, item, wording)).join(", ") || t("common.none");
  }
  if (typeof value === "boolean") return value ? t("activity.yes") : t("activity.no");
  if (typeof value === "object" || field === "logoKey") return undefined;
  switch (field) {
    case "areaId":
    case "areaIds":
      return areas.find((area) => area.id === value)?.name ?? t("activity.otherArea");
    case "collectorId":
      return memberName(String(value), wording);
    case "principal":
    case "agreedInterest":
    case "cashUnit":
    case "alreadyPaid":
    case "lendingLimit":
      return format.money(Number(value));
    case "startDate":
    case "firstDueDate":
      return format.day(String(value));
    case "ratePct":
      return format.percent(String(value), 4);
    case "restWeekdays":
      return format.weekday(Number(value));
    case "language":
      return LANGUAGE_OPTIONS.find((option) => option.value === value)?.label;
    case "role":
      return t(`role.${value as Role}`);
    case "method":
      return t(`loans.method.${value as Method}`);
    case "frequency":
      return t(`loans.frequency.${value as Frequency}`);
    case "ratePeriod":
      return t(`loans.ratePeriod.${value as RatePeriod}`);
    default:
      return String(value);
  }
}

/** One line for each edited field, with what it was and what it became. */
export function wordEdits(changed: Record<string, [unknown, unknown]>, wording: Wording): string[] {
  const { t } = wording;
  const fields = Object.keys(changed).filter((name): name is EditedField => name in activity.field);
  return fields.map((name) => {
    const field = t(`activity.field.${name}`);
    const [before, after] = changed[name].map((value) => wordValue(name, value ?? null, wording));
    if (typeof changed[name][1] === "boolean") return `${field}: ${after}`;
    if (before && after) return t("activity.changed", { field, before, after });
    if (before) return t("activity.cleared", { field, before });
    return after ? `${field}: ${after}` : t("activity.replaced", { field });
  });
}
