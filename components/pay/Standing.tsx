import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Column, InsetAmounts, Pill, Row } from "@/components/ui";
import { promiseText } from "@/components/visits/promiseText";
import { useBook } from "@/hooks/useBook";
import { useFormat } from "@/hooks/useFormat";
import { useToday } from "@/hooks/useToday";
import type { LoanState } from "@/shared/lending";
import type { Id } from "@/shared/primitives";

/** What a client asks at the door: how much now, and how much in all. */
export const Standing = memo(function Standing({ state, loanId }: { state: LoanState; loanId: Id }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const latestPromise = useBook((book) => book.loans.get(loanId)?.promise);
  const promise = latestPromise && latestPromise.day >= today ? latestPromise : undefined;
  const { amountDue, balance, charges, daysLate, nextDue } = state;

  return (
    <Column>
      <InsetAmounts
        amounts={[
          amountDue === 0 && nextDue
            ? { label: t("pay.nextDue"), value: format.day(nextDue.day) }
            : { label: t("clients.dueNow"), value: format.money(amountDue), tone: daysLate > 0 ? "danger" : "ink" },
          { label: t("terms.balance"), value: format.money(balance) },
        ]}
      />
      {(daysLate > 0 || charges > 0 || promise) && (
        <Row wrap>
          {daysLate > 0 && <Pill tone="danger" label={t("route.stop.late", { count: daysLate })} />}
          {charges > 0 && <Pill tone="warning" label={t("pay.charges", { amount: format.money(charges) })} />}
          {promise && <Pill tone="promise" icon="calendar" label={promiseText(promise, today, t, format)} />}
        </Row>
      )}
    </Column>
  );
});
