import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chips, DateField } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useToday } from "@/hooks/useToday";
import { nameOf } from "@/lib/cash/statement";
import { changeBodies } from "@/shared/changes";
import { can } from "@/shared/permissions";
import type { Day, Id } from "@/shared/primitives";
import { EXPENSE_CATEGORIES, type CashEntryKind, type ExpenseCategory } from "@/shared/records";
import { AmountSheet } from "./AmountSheet";

interface Props {
  kind: CashEntryKind;
  memberId: Id;
  day: Day;
  onClose(): void;
}

export function CashEntrySheet({ kind, memberId, day: shownDay, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { name, backDates } = useBook((book) => ({
    name: nameOf(book.members, memberId),
    backDates: can(book.me, "manage"),
  }));
  const [chosenDay, setDay] = useState(shownDay);
  const day = backDates ? chosenDay : today;
  const isSpent = kind === "expense" || kind === "overhead";
  const [category, setCategory] = useState<ExpenseCategory | undefined>(isSpent ? "other" : undefined);

  return (
    <AmountSheet
      title={t(`cash.add.${kind}`)}
      subtitle={t(`cash.about.${kind}`, { name })}
      label={t("terms.amount")}
      rule={changeBodies["cash.record"].shape.amount}
      withNote
      submitLabel={t("common.save")}
      draftsOf={(amount, note) => [{ name: "cash.record", body: { kind, memberId, day, amount, category, note } }]}
      onClose={onClose}
    >
      {() => (
        <>
          {category && (
            <Chips
              label={t("cash.add.category")}
              options={EXPENSE_CATEGORIES.map((value) => ({ value, label: t(`cash.category.${value}`) }))}
              value={category}
              onChange={setCategory}
            />
          )}
          {backDates && <DateField label={t("terms.date")} value={day} max={today} onChange={setDay} />}
        </>
      )}
    </AmountSheet>
  );
}
