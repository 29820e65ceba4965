import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import { doubledFloatOf, type CashDay } from "@/lib/cash/cashDay";
import type { CashEntry } from "@/shared/records";

interface Props {
  cashDay: CashDay;
  onVoid?(entry: CashEntry): void;
}

export function DoubledFloatNotice({ cashDay, onVoid }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const float = doubledFloatOf(cashDay);
  if (!float) return null;
  return (
    <Notice
      tone="warning"
      message={t("cash.doubledFloat", { amount: format.money(float.amount) })}
      action={onVoid && { label: t("cash.void.one"), onPress: () => onVoid(float) }}
    />
  );
}
