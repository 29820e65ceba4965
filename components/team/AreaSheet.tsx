import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button, ErrorNotice, FormField, MultiChips, Sheet } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useBookStore } from "@/hooks/useBookStore";
import { useSave } from "@/hooks/useSave";
import { fold } from "@/lib/search";
import { activeCollectors, staffingDrafts } from "@/lib/team/assignments";
import { changeBodies, type Draft } from "@/shared/changes";
import type { Area } from "@/shared/records";

export function AreaSheet({ area, onClose }: { area?: Area; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const store = useBookStore();
  const { save, error } = useSave();
  const areas = useBook((book) => book.areas);
  const collectors = useBook((book) => activeCollectors(book.members));

  const isFree = (name: string): boolean =>
    !areas.some((other) => other.id !== area?.id && fold(other.name) === fold(name));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      z.object({
        name: changeBodies["area.save"].shape.name.refine(isFree, t("team.area.taken")),
        staff: z.array(z.string()),
      }),
    ),
    defaultValues: {
      name: area?.name ?? "",
      staff: collectors.filter((member) => area && member.areaIds.includes(area.id)).map((member) => member.id),
    },
  });

  async function saveAndClose(drafts: Draft[]): Promise<void> {
    if (drafts.length === 0 || (await save(drafts))) onClose();
  }
  const submit = handleSubmit(({ name, staff }) => {
    const id = area?.id ?? store.newId();
    const naming: Draft[] = name === area?.name ? [] : [{ name: "area.save", body: { id, name } }];
    return saveAndClose([...naming, ...staffingDrafts(id, staff, store.book())]);
  });

  const footer = (
    <>
      <ErrorNotice message={error} />
      <Button label={t("team.area.save")} onPress={submit} />
      {area && (
        <Button
          variant="ghost"
          icon="trash-outline"
          label={t("team.area.delete")}
          onPress={() => saveAndClose([{ name: "area.delete", body: { id: area.id } }])}
        />
      )}
    </>
  );
  return (
    <Sheet
      visible
      title={area ? t("team.area.edit") : t("team.area.add")}
      dirty={formState.isDirty}
      footer={footer}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        label={t("team.area.name")}
        autoCapitalize="words"
        onSubmitEditing={() => submit()}
      />
      {collectors.length > 0 && (
        <Controller
          control={control}
          name="staff"
          render={({ field }) => (
            <MultiChips
              label={t("team.area.collectors")}
              options={collectors.map(({ id, name }) => ({ value: id, label: name }))}
              values={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </Sheet>
  );
}
