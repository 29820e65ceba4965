import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, ErrorNotice, FormField, Sheet } from "@/components/ui";
import { useBookStore } from "@/hooks/useBookStore";
import { useSave } from "@/hooks/useSave";
import { fold } from "@/lib/search";
import { changeBodies } from "@/shared/changes";
import type { Id } from "@/shared/primitives";

interface NewAreaSheetProps {
  onChoose(areaId: Id): void;
  onClose(): void;
}

/** A name that an area already has chooses that area, and makes no twin. */
export function NewAreaSheet({ onChoose, onClose }: NewAreaSheetProps): ReactElement {
  const { t } = useTranslation();
  const store = useBookStore();
  const { save, error } = useSave();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(changeBodies["area.save"]),
    defaultValues: { id: store.newId(), name: "" },
  });

  const submit = handleSubmit(async (body) => {
    const twin = store.book().areas.find((area) => fold(area.name) === fold(body.name));
    if (!twin && !(await save({ name: "area.save", body }))) return;
    onChoose((twin ?? body).id);
    onClose();
  });

  return (
    <Sheet
      visible
      title={t("clients.form.newArea")}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t("clients.form.addArea")} onPress={() => submit()} />}
    >
      <FormField
        control={control}
        name="name"
        label={t("clients.form.areaName")}
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <ErrorNotice message={error} />
    </Sheet>
  );
}
