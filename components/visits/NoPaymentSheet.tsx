import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Chips, DateField, ErrorNotice, MoneyField, Sheet, SwitchRow, TextField, toast } from "@/components/ui";
import { useBookStore } from "@/hooks/useBookStore";
import { useFormat } from "@/hooks/useFormat";
import { useSave } from "@/hooks/useSave";
import { useToday } from "@/hooks/useToday";
import type { Stop } from "@/lib/route";
import { isAbsence, readVisit, type VisitForm } from "@/lib/route/visit";
import type { Draft } from "@/shared/changes";
import { addDays } from "@/shared/days";
import { reasonSchema } from "@/shared/primitives";
import { VISIT_OUTCOMES } from "@/shared/records";

interface NoPaymentSheetProps {
  stop: Stop;
  /** The day's stops, among which the client may have more loans. */
  stops: readonly Stop[];
  onClose(): void;
}

export function NoPaymentSheet({ stop, stops, onClose }: NoPaymentSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useBookStore();
  const today = useToday();
  const { save, error } = useSave();
  const { amountDue, nextDue, balance } = stop.standing;

  const [visitId] = useState(() => store.newId());
  const [tried, setTried] = useState(false);
  const [form, setForm] = useState<VisitForm>({
    note: "",
    promised: false,
    promisedDay: addDays(today, 1),
    promisedAmount: format.typed(amountDue || (nextDue?.amount ?? balance)),
  });
  const change = (part: Partial<VisitForm>): void => setForm((last) => ({ ...last, ...part }));
  const { body, problem } = readVisit(form, stop, today, format);
  const shown = tried ? problem : undefined;
  const otherLoans = isAbsence(form.outcome)
    ? stops.filter(({ id, client, done }) => client.id === stop.client.id && id !== stop.id && !done)
    : [];

  async function saveVisit(): Promise<void> {
    setTried(true);
    if (!body) return;
    const others = otherLoans.map(({ id }): Draft => ({
      name: "visit.record",
      body: { loanId: id, day: today, outcome: body.outcome },
    }));
    if (!(await save([{ id: visitId, name: "visit.record", body }, ...others]))) return;
    onClose();
    toast(t("visits.saved"));
  }

  return (
    <Sheet
      visible
      title={t("visits.noPayment")}
      subtitle={stop.client.name}
      dirty={form.promised || form.note !== ""}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice message={error} />
          <Button label={t("visits.save")} onPress={saveVisit} />
        </>
      }
    >
      <Chips
        label={t("visits.why")}
        options={VISIT_OUTCOMES.map((value) => ({ value, label: t(`visits.outcome.${value}`) }))}
        value={form.outcome}
        onChange={(outcome) => change({ outcome })}
        hint={otherLoans.length > 0 ? t("visits.allLoans") : undefined}
        error={shown === "noReason" ? t("visits.problem.noReason") : undefined}
      />
      <SwitchRow
        label={t("visits.promiseSwitch")}
        hint={t("visits.promiseHint")}
        value={form.promised}
        onChange={(promised) => change({ promised })}
      />
      {form.promised && (
        <>
          <DateField
            label={t("visits.promiseDay")}
            value={form.promisedDay}
            min={today}
            onChange={(promisedDay) => change({ promisedDay })}
            error={shown === "pastDay" ? t("visits.problem.pastDay") : undefined}
          />
          <MoneyField
            label={t("visits.promiseAmount")}
            value={form.promisedAmount}
            onChangeText={(promisedAmount) => change({ promisedAmount })}
            error={
              shown === "noAmount" || shown === "overBalance"
                ? t(`visits.problem.${shown}`, { amount: format.money(balance) })
                : undefined
            }
          />
        </>
      )}
      <TextField
        label={t("visits.note")}
        optional
        maxLength={reasonSchema.maxLength ?? undefined}
        value={form.note}
        onChangeText={(note) => change({ note })}
      />
    </Sheet>
  );
}
