import type { Translate } from "@/lib/i18n";
import type { PaymentEffect, PaymentRefused } from "@/shared/digest";
import type { Format } from "@/shared/format";
import type { Allocation } from "@/shared/lending";

function instalments(first: number, last: number, t: Translate): string {
  const span = first === last ? "one" : first + 1 === last ? "two" : "many";
  return t(`pay.instalments.${span}`, { first, last });
}

function clausesOf({ receipt, laterInstalment }: PaymentEffect, t: Translate, format: Format): string[] {
  const { covered, partFrom, toPrincipal, toInterest, toCharges, extra, stillDue } = receipt;
  const clauses: string[] = [];
  if (covered) {
    const [first, last] = covered;
    const whole = instalments(first, (partFrom ?? last + 1) - 1, t);
    const part = instalments(partFrom ?? last, last, t);
    const share = toPrincipal === 0 ? "interest" : toInterest === 0 ? "principal" : "some";
    if (partFrom === undefined) clauses.push(t("pay.effect.whole", { whole }));
    else if (partFrom > first) clauses.push(t("pay.effect.wholeAndPart", { whole, part }));
    else clauses.push(t(`pay.effect.part.${share}`, { part }));
  }
  if (toCharges) clauses.push(t("pay.effect.charges", { amount: format.money(toCharges) }));
  if (extra) {
    const lowers = t("pay.effect.extra", { amount: format.money(extra) });
    clauses.push(
      laterInstalment ? `${lowers}, ${t("pay.effect.later", { amount: format.money(laterInstalment) })}` : lowers,
    );
  }
  if (stillDue > 0) clauses.push(t("pay.effect.stillDue", { amount: format.money(stillDue) }));
  return clauses;
}

/** One line on what the money will do. */
export function effectText(effect: PaymentEffect, t: Translate, format: Format): string {
  if (!effect.closes) return `${clausesOf(effect, t, format).join("; ")}.`;
  const amount = format.money(effect.abovePayoff);
  return effect.abovePayoff > 0 ? t("pay.effect.closesAbovePayoff", { amount }) : t("pay.effect.closes");
}

export function refusalText(
  { refusal, most }: PaymentRefused,
  allocation: Allocation,
  t: Translate,
  format: Format,
): string {
  if (refusal === "nothing") return t("pay.refused.nothing");
  if (most === 0) return t("pay.refused.noRoom");
  const amount = format.money(most);
  return allocation === "principal_only"
    ? t("pay.refused.overPrincipal", { amount })
    : t("pay.refused.tooMuch", { amount });
}
