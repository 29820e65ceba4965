import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PaymentRow } from "@/components/loans/PaymentRow";
import { Button, Divider, ErrorNotice, ListRow, Text } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useFormat } from "@/hooks/useFormat";
import { useLoanFile } from "@/hooks/useLoanFile";
import { paymentIdsOf, paymentsInQuestion } from "@/lib/decisions";
import { errorText } from "@/lib/i18n/errorText";
import type { Concern, LoanSummary } from "@/shared/digest";
import { receiptNumberOf } from "@/shared/records";
import { DecideButton } from "./DecideButton";
import { DecisionCard } from "./DecisionCard";
import type { Deciding } from "./DecisionSheet";

interface Props {
  loan: LoanSummary;
  concern: Concern;
  onDecide(deciding: Deciding): void;
}

export function ConcernCard({ loan, concern, onDecide }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const clientName = useBook((book) => book.clients.get(loan.clientId)?.name);
  const { data: file, error } = useLoanFile(loan.id);
  const payments = file ? paymentsInQuestion(concern, file) : [];
  const amount = concern.kind === "credit" ? format.money(concern.amount) : undefined;
  const entryIds = paymentIdsOf(concern);

  const disputed = concern.kind === "voidRequest" ? payments[0] : undefined;

  const actions = (
    <>
      {amount ? (
        <Button
          small
          grow
          label={t("decisions.refund", { amount })}
          disabled={!file}
          onPress={() => file && onDecide({ refund: file })}
        />
      ) : (
        <DecideButton
          key={entryIds.join()}
          secondary={concern.kind === "voidRequest"}
          label={concern.kind === "duplicate" ? t("decisions.keepAll") : t("decisions.keep")}
          drafts={entryIds.map((entryId) => ({ name: "payment.keep", body: { loanId: loan.id, entryId } }))}
        />
      )}
      {disputed && (
        <Button small grow label={t("decisions.voidPayment")} onPress={() => onDecide({ void: disputed })} />
      )}
    </>
  );
  return (
    <DecisionCard
      kind={t(`decisions.kind.${concern.kind}`)}
      about={clientName}
      tone={amount ? "info" : "danger"}
      actions={actions}
    >
      <ListRow
        title={clientName ?? ""}
        subtitle={t("decisions.openLoan")}
        onPress={() => router.push(`/loans/${loan.id}`)}
      />
      <Text>{t(`decisions.why.${concern.kind}`, { amount, reason: disputed?.voidRequest?.reason ?? "…" })}</Text>

      <Divider />
      <ErrorNotice message={error ? errorText(error, t) : undefined} />
      {payments.map((payment) => (
        <PaymentRow
          key={payment.id}
          payment={payment}
          action={
            !disputed && (
              <Button
                small
                variant="secondary"
                label={t("decisions.void")}
                accessibilityLabel={t("decisions.voidReceipt", { number: receiptNumberOf(payment) })}
                onPress={() => onDecide({ void: payment })}
              />
            )
          }
        />
      ))}
    </DecisionCard>
  );
}
