import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, ErrorNotice } from "@/components/ui";
import { useBookStore } from "@/hooks/useBookStore";
import { useFormat } from "@/hooks/useFormat";
import type { QuickPay } from "@/hooks/useQuickPay";
import { useSave } from "@/hooks/useSave";
import { isTyped } from "@/lib/pay/choice";
import { effectText } from "@/lib/pay/wording";
import { paymentIn } from "@/shared/digest";
import type { Id } from "@/shared/primitives";
import type { Payment } from "@/shared/records";
import { EffectLine } from "./EffectLine";

interface ConfirmationProps {
  pay: QuickPay;
  loanId: Id;
  onSaved(payment?: Payment): void;
}

/** Saving lives here, apart from the form, so that the whole sheet is not drawn again on the way to the receipt. */
export function Confirmation({ pay, loanId, onSaved }: ConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useBookStore();
  const { save, error } = useSave();
  const { proposal, effect, refusal } = pay;
  const typing = isTyped(pay.form.offer);

  async function confirm(): Promise<void> {
    const payment = pay.submit();
    if (!payment || !(await save(payment.draft, payment.pictures))) return;
    // The sheet reads the loan too, and is the one to report a failed read.
    const file = await store.loanFile(loanId).catch(() => undefined);
    onSaved(paymentIn(file, pay.paymentId));
  }

  return (
    <>
      <ErrorNotice message={error} />
      {refusal ? (
        <ErrorNotice message={typing ? t("pay.checkAmount") : refusal} />
      ) : (
        <EffectLine
          effect={effect && effectText(effect, t, format)}
          prompt={typing ? t("pay.typeAmount") : t("pay.choose")}
        />
      )}
      <Button
        label={proposal && effect ? t("pay.confirm", { amount: format.money(proposal.amount) }) : t("common.confirm")}
        disabled={!proposal}
        onPress={confirm}
      />
    </>
  );
}
