import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MoneyField, Notice, ReasonSheet } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import { useToday } from "@/hooks/useToday";
import type { BodyOf } from "@/shared/changes";
import type { LoanSheetProps } from "./types";
import { useCappedAmount } from "./useCappedAmount";
import { useSheetSave } from "./useSheetSave";

type ForgiveSheetProps = LoanSheetProps & Pick<BodyOf<"loan.forgive">, "kind">;

export function ForgiveSheet({ file, state, kind, onClose }: ForgiveSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const paidOn = useToday();
  const { confirm, error } = useSheetSave(onClose);
  const { amount, field, insist } = useCappedAmount(
    kind === "waiver" ? state.charges : state.payoff,
    kind !== "discount",
  );
  const left = state.payoff - (amount ?? 0);
  return (
    <ReasonSheet
      visible
      title={t(`loans.action.${kind}`)}
      message={t(`loans.actionHint.${kind}`)}
      confirmLabel={t(`loans.action.${kind}`)}
      error={error}
      onConfirm={(reason) =>
        amount
          ? confirm({ name: "loan.forgive", body: { loanId: file.loan.id, paidOn, kind, amount, reason } })
          : insist()
      }
      onClose={onClose}
    >
      <MoneyField {...field} />
      {amount !== undefined && (
        <Notice
          message={left === 0 ? t("loans.sheet.closes") : t("loans.sheet.payoffAfter", { amount: format.money(left) })}
        />
      )}
    </ReasonSheet>
  );
}
