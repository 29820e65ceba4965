import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, ConfirmSheet, FoldOut, IconButton, ListRow, Section, Text } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useFormat } from "@/hooks/useFormat";
import { useSave } from "@/hooks/useSave";
import { useToday } from "@/hooks/useToday";
import { weekdayOf } from "@/shared/days";
import type { Holiday } from "@/shared/records";
import { HolidaySheet } from "./HolidaySheet";

interface Props {
  /** Past holidays matter when old loans are being brought in, and are otherwise folded away. */
  showPast?: boolean;
  onAdded?(): void;
}

export function Holidays({ showPast, onAdded }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { save, error } = useSave();
  const holidays = useBook((book) => book.holidays);
  const [adding, setAdding] = useState(false);
  const [removing, setRemoving] = useState<Holiday>();
  const listed = holidays.filter(({ date }) => showPast || date >= today);
  const folded = holidays.filter((holiday) => !listed.includes(holiday)).reverse();

  const removalOf = ({ date }: Holiday): string => t("calendar.remove", { day: format.day(date) });
  async function remove({ id }: Holiday): Promise<void> {
    if (await save({ name: "holiday.delete", body: { id } })) setRemoving(undefined);
  }
  const renderHoliday = (holiday: Holiday): ReactElement => (
    <ListRow
      key={holiday.id}
      title={format.day(holiday.date)}
      subtitle={[format.weekday(weekdayOf(holiday.date)), holiday.label].filter(Boolean).join(" · ")}
      trailing={
        <IconButton
          icon="trash-outline"
          variant="ghost"
          label={removalOf(holiday)}
          onPress={() => setRemoving(holiday)}
        />
      }
    />
  );

  return (
    <Section title={t("calendar.holidays")} icon="calendar-outline">
      {listed.length === 0 && <Text tone="muted">{t("calendar.noHolidays")}</Text>}
      {listed.map(renderHoliday)}
      <Button
        icon="add"
        variant={showPast ? "secondary" : "primary"}
        label={t("calendar.add")}
        onPress={() => setAdding(true)}
      />
      {folded.length > 0 && (
        <FoldOut title={t("calendar.past")} summary={format.number(folded.length)}>
          {folded.map(renderHoliday)}
        </FoldOut>
      )}
      {adding && <HolidaySheet onAdded={onAdded} onClose={() => setAdding(false)} />}
      {removing && (
        <ConfirmSheet
          visible
          danger
          title={removalOf(removing)}
          message={t("calendar.removeMessage")}
          confirmLabel={t("common.remove")}
          error={error}
          onConfirm={() => remove(removing)}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Section>
  );
}
