import type { Translate } from "@/lib/i18n";
import type { Format } from "@/shared/format";
import type { Instant } from "@/shared/primitives";

export function lastSyncText(at: Instant | undefined, t: Translate, format: Format): string {
  return at ? t("sync.last", { when: format.dateTime(at) }) : t("sync.never");
}
