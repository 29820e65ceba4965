import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Column, EmptyState, ErrorState, Screen } from "@/components/ui";
import { space } from "@/constants/theme";
import { useBook } from "@/hooks/useBook";
import { useGoBack } from "@/hooks/useGoBack";
import { useReceipt } from "@/hooks/useReceipt";
import type { Id } from "@/shared/primitives";
import { MistakeButton } from "./MistakeButton";
import { ReceiptStatus } from "./ReceiptStatus";
import { SlipActions } from "./SlipActions";
import { SlipPaper } from "./SlipPaper";

function NoReceipt({ paymentId }: { paymentId: Id }): ReactElement {
  const { t } = useTranslation();
  const reason = useBook((book) => book.rejected.find(({ change }) => change.id === paymentId)?.reason);
  return (
    <EmptyState
      icon="receipt-outline"
      title={reason ? t("documents.screen.refused") : t("documents.screen.missing")}
      message={reason ? t(`refusal.${reason}`) : t("documents.screen.missingWhy")}
      action={{ label: t("documents.screen.openSync"), onPress: () => router.replace("/sync-status") }}
    />
  );
}

export function ReceiptScreen(): ReactElement | null {
  const { t } = useTranslation();
  const { loanId, paymentId } = useLocalSearchParams<{ loanId: Id; paymentId: Id }>();
  const { data: receipt, error, isLoading, refetch } = useReceipt(loanId, paymentId);
  const goBack = useGoBack(`/loans/${loanId}`);
  // A local read of a few milliseconds: drawing a spinner first would only hold the receipt back.
  if (isLoading) return null;

  function content(): ReactElement {
    if (error) return <ErrorState onRetry={refetch} />;
    if (!receipt) return <NoReceipt paymentId={paymentId} />;
    return (
      <>
        <ReceiptStatus entry={receipt.entry} />
        <SlipPaper slip={receipt.slip} />
        {receipt.entry.kind === "payment" && <MistakeButton payment={receipt.entry} />}
      </>
    );
  }

  const footer = (
    <Column gap={space.sm}>
      {receipt?.mayExport && <SlipActions slip={receipt.slip} phone={receipt.phone} />}
      <Button label={t("common.done")} onPress={goBack} />
    </Column>
  );
  return (
    <Screen title={t("documents.receipt.title")} back={`/loans/${loanId}`} footer={footer} narrow>
      {content()}
    </Screen>
  );
}
