import type { Translate } from "@/lib/i18n";
import type { Format } from "@/shared/format";

const EXAMPLE_CENTS = 125_075;

/** Shows how an amount is written in the user's language. */
export function unreadableAmount(t: Translate, format: Format): string {
  return t("invalid.amount", { example: format.amount(EXAMPLE_CENTS) });
}
