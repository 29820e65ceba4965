import type { Translate } from "@/lib/i18n";
import type { Format } from "@/shared/format";
import type { LoanTerms } from "@/shared/lending";

export interface TermFact {
  label: string;
  value: string;
}

/** A loan's terms in words, for screens and documents alike. Options that are off are left out. */
export function termFacts(terms: LoanTerms, t: Translate, format: Format): TermFact[] {
  const { principal, agreedInterest: agreed, firstDueDate, cashUnit, lateCharges: late } = terms;
  const rateText = ({ ratePct, ratePeriod }: Pick<LoanTerms, "ratePct" | "ratePeriod">): string =>
    `${format.percent(ratePct, 4)} ${t(`loans.ratePeriod.${ratePeriod}`).toLowerCase()}`;
  const fee = late?.fee;

  const values = {
    principal: format.money(principal),
    rate: agreed === undefined && rateText(terms),
    agreedInterest: agreed !== undefined && `${format.money(agreed)} (${format.percent((agreed * 100) / principal)})`,
    method: t(`loans.method.${terms.method}`),
    frequency: t(`loans.frequency.${terms.frequency}`),
    count: format.number(terms.count),
    startDate: format.day(terms.startDate),
    firstDueDate: firstDueDate && format.day(firstDueDate),
    skipHolidays: terms.skipHolidays && t("loans.facts.yes"),
    fixedTotal: terms.fixedTotal && t("loans.facts.yes"),
    cashUnit: cashUnit && format.money(cashUnit),
    graceDays: late && format.number(late.graceDays),
    lateFee:
      fee &&
      ("pct" in fee ? t("loans.facts.ofUnpaid", { percent: format.percent(fee.pct, 4) }) : format.money(fee.amount)),
    lateInterest: late?.interest && rateText(late.interest),
  };
  return (Object.keys(values) as (keyof typeof values)[]).flatMap((name) => {
    const value = values[name];
    return value ? [{ label: t(`loans.facts.${name}`), value }] : [];
  });
}
