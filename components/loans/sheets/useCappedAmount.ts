import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextFieldProps } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import { unreadableAmount } from "@/lib/i18n/unreadableAmount";
import type { Cents } from "@/shared/primitives";

interface CappedAmount {
  /** Undefined unless it is above zero and within the cap. */
  amount?: Cents;
  field: TextFieldProps;
  /** Shows the error of a field that was left empty. */
  insist(): void;
}

export function useCappedAmount(most: Cents, startsFull: boolean): CappedAmount {
  const { t } = useTranslation();
  const format = useFormat();
  const [text, setText] = useState(startsFull ? format.typed(most) : "");
  const [insisted, setInsisted] = useState(false);
  const typed = format.readAmount(text);
  const amount = typed && typed <= most ? typed : undefined;
  const problem =
    text && typed === undefined
      ? unreadableAmount(t, format)
      : t("loans.sheet.amountRange", { most: format.money(most) });
  const error = !amount && (text || insisted) ? problem : undefined;
  return {
    amount,
    field: { label: t("terms.amount"), value: text, onChangeText: setText, error },
    insist: () => setInsisted(true),
  };
}
