import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chips, MoneyField } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import type { QuickPay } from "@/hooks/useQuickPay";
import { asksAboutSurplus, SURPLUSES } from "@/lib/pay/choice";

export function TypedAmount({ pay }: { pay: QuickPay }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { form, choice, state, change } = pay;

  return (
    <>
      <MoneyField
        label={t("terms.amount")}
        value={form.amountText}
        onChangeText={(amountText) => change({ amountText })}
        error={pay.refusal}
        autoFocus
      />
      {asksAboutSurplus(choice, state) && (
        <Chips
          label={t("pay.surplus.label", { amount: format.money((choice.typedAmount ?? 0) - state.amountDue) })}
          options={SURPLUSES.map((value) => ({ value, label: t(`pay.surplus.${value}`) }))}
          value={form.surplus}
          onChange={(surplus) => change({ surplus })}
        />
      )}
    </>
  );
}
