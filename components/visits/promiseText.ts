import type { Translate } from "@/lib/i18n";
import type { Format } from "@/shared/format";
import type { Cents, Day } from "@/shared/primitives";

export function promiseText(promise: { day: Day; amount: Cents }, today: Day, t: Translate, format: Format): string {
  const amount = format.money(promise.amount);
  return promise.day === today
    ? t("visits.promisedToday", { amount })
    : t("visits.promisedFor", { amount, day: format.shortDay(promise.day) });
}
