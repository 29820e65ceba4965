import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { MistakeButton } from "@/components/receipts/MistakeButton";
import { ReceiptStatus } from "@/components/receipts/ReceiptStatus";
import { SlipActions } from "@/components/receipts/SlipActions";
import { SlipPaper } from "@/components/receipts/SlipPaper";
import { Button, Column, Notice } from "@/components/ui";
import { space } from "@/constants/theme";
import { useBook } from "@/hooks/useBook";
import { useDocumentContext } from "@/hooks/useDocumentContext";
import { useElapsed } from "@/hooks/useElapsed";
import { receiptSlip } from "@/lib/documents/receipt";
import type { Loan, Payment } from "@/shared/records";

interface PaidReceiptProps {
  loan: Loan;
  payment: Payment;
  onDone(): void;
}

const DOUBLE_TAP_MS = 500;

/** It appears where Confirm was, so a double tap must not put the receipt away unseen. */
function DoneButton({ onDone }: Pick<PaidReceiptProps, "onDone">): ReactElement {
  const { t } = useTranslation();
  const ready = useElapsed(DOUBLE_TAP_MS);
  return <Button label={t("common.done")} disabled={!ready} onPress={onDone} />;
}

/** Takes the form's place in the open sheet. Closing that to open a screen is much slower. */
export function PaidReceipt({ loan, payment, onDone }: PaidReceiptProps): ReactElement {
  const { t } = useTranslation();
  const context = useDocumentContext();
  const client = useBook((book) => book.clients.get(loan.clientId));
  const refusal = useBook((book) => book.rejected.find(({ change }) => change.id === payment.id)?.reason);
  if (refusal) return <Notice tone="danger" title={t("documents.screen.refused")} message={t(`refusal.${refusal}`)} />;

  const slip = receiptSlip(context, { client, terms: loan.terms }, payment);
  return (
    <>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
        <ReceiptStatus entry={payment} />
        <SlipPaper slip={slip} />
        <MistakeButton payment={payment} />
      </ScrollView>
      <Column>
        <SlipActions slip={slip} phone={client?.phone} />
        <DoneButton onDone={onDone} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.md },
});
