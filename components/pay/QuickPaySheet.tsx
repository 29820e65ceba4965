import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ErrorState, Notice, Sheet } from "@/components/ui";
import { useLoanFile } from "@/hooks/useLoanFile";
import { errorText } from "@/lib/i18n/errorText";
import type { Id } from "@/shared/primitives";
import { PaymentSheet } from "./PaymentSheet";

interface QuickPaySheetProps {
  /** Null keeps the sheet closed. */
  loanId: Id | null;
  onClose(): void;
}

export function QuickPaySheet({ loanId, onClose }: QuickPaySheetProps): ReactElement | null {
  return loanId ? <OpenQuickPay key={loanId} loanId={loanId} onClose={onClose} /> : null;
}

function OpenQuickPay({ loanId, onClose }: QuickPaySheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: file, error, isLoading, refetch } = useLoanFile(loanId);

  if (isLoading) return null;
  if (file) return <PaymentSheet file={file} onClose={onClose} />;
  return (
    <Sheet visible title={t("pay.title")} onClose={onClose}>
      {error ? (
        <ErrorState message={errorText(error, t)} onRetry={refetch} />
      ) : (
        <Notice message={t("pay.ended.gone")} />
      )}
    </Sheet>
  );
}
