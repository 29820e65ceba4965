import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import type { Cancellation, Settlement } from "@/shared/records";
import type { ReplayedLoan } from "./WithLoan";

export function LoanNotices({ file, state, onRefund }: ReplayedLoan & { onRefund?: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const standing = file.entries.filter((entry) => !entry.voidedAt);
  const renewal = standing.find((entry): entry is Settlement => entry.kind === "renewal");
  const cancellation = standing.find((entry): entry is Cancellation => entry.kind === "cancellation");
  const writeOffs = standing.filter((entry): entry is Settlement => entry.kind === "writeOff");
  const { renews } = file.loan;

  return (
    <>
      {state.credit > 0 && (
        <Notice
          tone="warning"
          title={t("loans.detail.credit", { amount: format.money(state.credit) })}
          message={t("loans.detail.creditHint")}
          action={onRefund && { label: t("loans.action.refund"), onPress: onRefund }}
        />
      )}
      {state.overRefunded > 0 && (
        <Notice tone="warning" message={t("loans.detail.overRefunded", { amount: format.money(state.overRefunded) })} />
      )}
      {cancellation && (
        <Notice
          message={t("loans.detail.cancelled", { day: format.day(cancellation.paidOn), reason: cancellation.reason })}
        />
      )}
      {writeOffs.map(({ id, amount, paidOn, reason }) => (
        <Notice
          key={id}
          tone="warning"
          message={t("loans.detail.writtenOff", { amount: format.money(amount), day: format.day(paidOn), reason })}
        />
      ))}
      {renewal && (
        <Notice
          message={t("loans.detail.renewed", { day: format.day(renewal.paidOn) })}
          action={{ label: t("loans.detail.openNew"), onPress: () => router.push(`/loans/${renewal.renewedAs}`) }}
        />
      )}
      {renews && (
        <Notice
          message={t("loans.detail.renews", { amount: format.money(renews.balance) })}
          action={{ label: t("loans.detail.openEarlier"), onPress: () => router.push(`/loans/${renews.loanId}`) }}
        />
      )}
    </>
  );
}
