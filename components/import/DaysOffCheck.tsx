import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Holidays } from "@/components/calendar/Holidays";
import { RestDays } from "@/components/calendar/RestDays";
import { Button, Notice, Sheet } from "@/components/ui";
import { useBook } from "@/hooks/useBook";

/** Lets days off be marked once their lack shows as arrears, without losing the file and the choices made about it. */
export function DaysOffCheck({ onDone }: { onDone(): void }): ReactElement {
  const { t } = useTranslation();
  const neverRests = useBook((book) => book.calendar.restWeekdays.length === 0);
  const [open, setOpen] = useState(false);
  function close(): void {
    setOpen(false);
    onDone();
  }
  return (
    <>
      <Notice
        tone={neverRests ? "warning" : "info"}
        message={neverRests ? t("importer.preview.noDaysOff") : t("importer.preview.moreDaysOff")}
        action={{ label: t("importer.preview.markDaysOff"), onPress: () => setOpen(true) }}
      />
      <Sheet
        visible={open}
        title={t("importer.preview.markDaysOff")}
        footer={<Button label={t("common.done")} onPress={close} />}
        onClose={close}
      >
        <RestDays />
        <Holidays showPast />
      </Sheet>
    </>
  );
}
