import { useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Columns, ConfirmSheet, Notice, ProgressBar, Screen, Text, toast } from "@/components/ui";
import { useAttempt } from "@/hooks/useAttempt";
import { useBook } from "@/hooks/useBook";
import { useBookStore } from "@/hooks/useBookStore";
import { useToday } from "@/hooks/useToday";
import { loansDueOnDaysOff, moveOffDaysOff } from "@/lib/team/daysOff";
import { Holidays } from "./Holidays";
import { RestDays } from "./RestDays";

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const store = useBookStore();
  const today = useToday();
  const book = useDeferredValue(useBook(({ loans, calendar }) => ({ loans, calendar })));
  const count = useMemo(() => loansDueOnDaysOff(book, today).length, [book, today]);
  const { attempt, running, error } = useAttempt();
  const [offered, setOffered] = useState(0);
  const [share, setShare] = useState(0);

  async function move(): Promise<void> {
    await moveOffDaysOff(store, setShare);
    setOffered(0);
    toast(t("calendar.moved"));
  }

  return (
    <Screen title={t("calendar.title")}>
      <Text tone="muted">{t("calendar.intro")}</Text>
      <Columns>
        <>
          <RestDays />
          {count > 0 && offered === 0 && (
            <Notice
              tone="warning"
              title={t("calendar.clash", { count })}
              message={t("calendar.clashHint")}
              action={{ label: t("calendar.move"), onPress: () => setOffered(count) }}
            />
          )}
        </>
        <Holidays onAdded={() => setOffered(loansDueOnDaysOff(store.book(), today).length)} />
      </Columns>
      <ConfirmSheet
        visible={offered > 0}
        title={t("calendar.clash", { count: offered })}
        message={t("calendar.clashHint")}
        confirmLabel={t("calendar.move")}
        cancelLabel={t("calendar.leave")}
        error={error}
        onConfirm={() => attempt(move)}
        onClose={() => setOffered(0)}
      >
        {running && <ProgressBar value={share} label={t("calendar.move")} />}
      </ConfirmSheet>
    </Screen>
  );
}
