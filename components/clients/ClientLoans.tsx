import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { LoanCard } from "@/components/loans/LoanCard";
import { Button, Column, FoldOut, Row, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { useBook } from "@/hooks/useBook";
import type { LoanSummary } from "@/shared/digest/types";
import { can } from "@/shared/permissions";
import type { Id } from "@/shared/primitives";

/** A client who renews every month soon has more closed loans than anyone wants to scroll past. */
const CLOSED_IN_VIEW = 1;

interface ClientLoansProps {
  clientId: Id;
  /** Open ones first. */
  loans: readonly LoanSummary[];
  onPay(loanId: Id): void;
}

export const ClientLoans = memo(function ClientLoans({ clientId, loans, onPay }: ClientLoansProps) {
  const { t } = useTranslation();
  const me = useBook((book) => book.me);
  const inView = loans.filter((loan) => !loan.closed).length + CLOSED_IN_VIEW;
  const cards = loans.map((loan) => (
    <LoanCard key={loan.id} summary={loan} onPay={can(me, "collect") ? onPay : undefined} />
  ));

  return (
    <Column gap={space.md}>
      <Row between wrap>
        <Text variant="heading" role="heading" aria-level={2}>
          {t("clients.loans.title")}
        </Text>
        {can(me, "lend") && (
          <Button
            small
            variant={loans.every((loan) => loan.closed) ? "primary" : "secondary"}
            icon="add"
            label={t("clients.loans.new")}
            onPress={() => router.push({ pathname: "/loans/new", params: { clientId } })}
          />
        )}
      </Row>
      {loans.length === 0 && <Text tone="muted">{t("clients.loans.none")}</Text>}
      {cards.slice(0, inView)}
      {cards.length > inView && (
        <FoldOut title={t("clients.loans.earlier", { count: cards.length - inView })}>{cards.slice(inView)}</FoldOut>
      )}
    </Column>
  );
});
