import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Divider, InfoRow } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import type { Balances } from "@/shared/lending";

export function PayoffCard({ balances }: { balances: Balances }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { outstandingPrincipal, accruedInterest, charges, payoff } = balances;
  const unearned = payoff - outstandingPrincipal - accruedInterest - charges;
  return (
    <Card>
      <InfoRow label={t("loans.detail.outstanding")} value={format.money(outstandingPrincipal)} />
      <InfoRow label={t("loans.detail.accrued")} value={format.money(accruedInterest)} />
      {unearned > 0 && <InfoRow label={t("loans.detail.restOfInterest")} value={format.money(unearned)} />}
      {charges > 0 && <InfoRow label={t("documents.charges")} value={format.money(charges)} tone="danger" />}
      <Divider />
      <InfoRow strong label={t("loans.detail.payoff")} value={format.money(payoff)} />
    </Card>
  );
}
