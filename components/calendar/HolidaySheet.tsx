import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, DateField, ErrorNotice, FormField, Sheet } from "@/components/ui";
import { useBookStore } from "@/hooks/useBookStore";
import { useSave } from "@/hooks/useSave";
import { changeBodies } from "@/shared/changes";

export function HolidaySheet({ onAdded, onClose }: { onAdded?(): void; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const store = useBookStore();
  const { save, error } = useSave();
  const schema = changeBodies["holiday.add"]
    .omit({ id: true })
    .refine(({ date }) => !store.book().calendar.holidays.includes(date), {
      path: ["date"],
      error: t("calendar.taken"),
    });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { date: undefined, label: "" },
  });

  const submit = handleSubmit(async (holiday) => {
    if (!(await save({ name: "holiday.add", body: { id: store.newId(), ...holiday } }))) return;
    onClose();
    onAdded?.();
  });

  const footer = (
    <>
      <ErrorNotice message={error} />
      <Button label={t("calendar.save")} onPress={submit} />
    </>
  );
  return (
    <Sheet visible title={t("calendar.add")} dirty={formState.isDirty} footer={footer} onClose={onClose}>
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <DateField
            label={t("terms.date")}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormField control={control} name="label" label={t("terms.name")} optional onSubmitEditing={() => submit()} />
    </Sheet>
  );
}
