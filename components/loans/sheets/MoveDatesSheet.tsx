import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DateField, Notice, ReasonSheet } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useFormat } from "@/hooks/useFormat";
import { useToday } from "@/hooks/useToday";
import { addDays } from "@/shared/days";
import { datesShiftedTo } from "@/shared/lending";
import type { LoanSheetProps } from "./types";
import { useSheetSave } from "./useSheetSave";

export function MoveDatesSheet({ file: { loan }, state, onClose }: LoanSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const paidOn = useToday();
  const calendar = useBook((book) => book.calendar);
  const { confirm, error } = useSheetSave(onClose);
  const { nextDue } = state;
  const [day, setDay] = useState(nextDue?.day);
  const [tried, setTried] = useState(false);
  if (!nextDue || !day) return null;

  const dates = datesShiftedTo(loan.terms, state, calendar, day);
  const last = dates[dates.length - 1];
  // An instalment paid ahead keeps its date, and the next must come after it.
  const before = state.instalments[nextDue.seq - 2]?.dueDate ?? loan.terms.startDate;
  return (
    <ReasonSheet
      visible
      title={t("loans.action.moveDates")}
      message={t("loans.actionHint.moveDates")}
      confirmLabel={t("loans.action.moveDates")}
      error={error}
      onConfirm={(reason) =>
        last
          ? confirm({
              name: "loan.moveDates",
              body: { loanId: loan.id, loanRevision: loan.revision, paidOn, dates, reason },
            })
          : setTried(true)
      }
      onClose={onClose}
    >
      <DateField
        label={t("loans.sheet.newDate", { seq: nextDue.seq })}
        value={day}
        onChange={setDay}
        min={addDays(before > paidOn ? before : paidOn, 1)}
        error={tried && !last ? t("loans.sheet.sameDate", { day: format.day(day) }) : undefined}
      />
      {last && <Notice message={t("loans.sheet.moves", { count: dates.length, day: format.day(last.dueDate) })} />}
    </ReasonSheet>
  );
}
