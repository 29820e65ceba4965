import { router } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, ErrorState, Screen } from "@/components/ui";
import { useLoanFile } from "@/hooks/useLoanFile";
import { useToday } from "@/hooks/useToday";
import { errorText } from "@/lib/i18n/errorText";
import { replayToday } from "@/shared/digest";
import type { LoanState } from "@/shared/lending";
import type { Id } from "@/shared/primitives";
import type { LoanFile } from "@/shared/records";

export interface ReplayedLoan {
  file: LoanFile;
  state: LoanState;
}

interface WithLoanProps {
  id: Id;
  children(loan: ReplayedLoan): ReactElement;
}

/** Reads and replays a loan for a screen, and is the screen when there is none to show. */
export function WithLoan({ id, children }: WithLoanProps): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const { data: file, error, isLoading, refetch } = useLoanFile(id);
  const loan = useMemo(() => file && !file.loan.deletedAt && { file, state: replayToday(file, today) }, [file, today]);
  if (loan) return children(loan);
  // The read is local and takes less time than drawing a spinner would.
  if (isLoading) return null;

  const missing = (
    <EmptyState
      icon="document-text-outline"
      title={t("loans.detail.missing")}
      message={t("loans.detail.missingHint")}
      action={{ label: t("loans.detail.seeAll"), onPress: () => router.replace("/loans") }}
    />
  );
  return (
    <Screen title={t("terms.loan")} back="/loans">
      {error ? <ErrorState message={errorText(error, t)} onRetry={refetch} /> : missing}
    </Screen>
  );
}
