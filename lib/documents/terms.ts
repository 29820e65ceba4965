import type { Translate } from "@/lib/i18n";
import type { Format } from "@/shared/format";
import type { LoanTerms } from "@/shared/lending";
import type { Fact } from "./slip";

export function termFacts(terms: LoanTerms, t: Translate, format: Format): Fact[] {
  return [
    { label: t("terms.date"), value: format.day(terms.startDate) },
    { label: t("reports.schedule.title"), value: format.number(terms.count) },
  ];
}
