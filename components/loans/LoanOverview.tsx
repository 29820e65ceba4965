import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PendingMark } from "@/components/clients/PendingMark";
import { StatementButton } from "@/components/reports/StatementButton";
import { Button, Row, TopCard } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useFormat } from "@/hooks/useFormat";
import { paidSoFar } from "@/lib/loans/paidSoFar";
import { openCount } from "@/shared/lending";
import { owedAmounts } from "./LoanCard";
import { LoanProgress } from "./LoanProgress";
import { statusPill } from "./statusPill";
import type { ReplayedLoan } from "./WithLoan";

export function LoanOverview({ file, state }: ReplayedLoan): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, clientId, terms } = file.loan;
  const client = useBook((book) => book.clients.get(clientId));
  const paid = paidSoFar(file);
  const count = state.instalments.length;
  const standing = { ...state, count, paidCount: count - openCount(state) };

  return (
    <TopCard
      title={client?.name ?? t("terms.loan")}
      subtitle={t("loans.card.lentOn", { amount: format.money(terms.principal), day: format.day(terms.startDate) })}
      status={statusPill(state, state.closed?.by, t)}
      amounts={[
        ...owedAmounts(state, t, format),
        { label: t("loans.detail.paidSoFar"), value: format.money(paid), tone: paid > 0 ? "success" : "ink" },
      ]}
    >
      <LoanProgress frequency={terms.frequency} closedBy={state.closed?.by} standing={standing} />
      <PendingMark id={id} />
      <Row wrap align="flex-start">
        {client && (
          <Button
            small
            grow
            variant="secondary"
            icon="person-outline"
            label={t("terms.client")}
            accessibilityLabel={t("loans.detail.viewClient")}
            onPress={() => router.push(`/clients/${clientId}`)}
          />
        )}
        <StatementButton small grow loanId={id} />
      </Row>
    </TopCard>
  );
}
