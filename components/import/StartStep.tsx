import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Holidays } from "@/components/calendar/Holidays";
import { RestDays } from "@/components/calendar/RestDays";
import { Button, Column, Divider, ErrorNotice, ListRow, Screen, Section, Text } from "@/components/ui";
import { useBookStore } from "@/hooks/useBookStore";
import { useFormat } from "@/hooks/useFormat";
import type { ChosenFile } from "@/hooks/useImportReading";
import { pickSpreadsheet } from "@/lib/device/pickSpreadsheet";
import { errorText } from "@/lib/i18n/errorText";
import { FileError } from "@/lib/import/fileError";
import { limitsIn, wordFileError } from "@/lib/import/wording";
import { PastImports } from "./PastImports";
import { PlanRoom } from "./PlanRoom";

export function StartStep({ onFile }: { onFile(file: ChosenFile): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useBookStore();
  const {
    mutate: choose,
    isPending,
    error,
  } = useMutation({
    mutationFn: async () => {
      const picked = await pickSpreadsheet();
      if (!picked) return;
      const { readTables } = await import("@/lib/import/readTables");
      onFile({ id: store.newId(), name: picked.name, tables: await readTables(picked.bytes) });
    },
  });

  const footer = (
    <>
      <ErrorNotice
        message={error && (error instanceof FileError ? wordFileError(error, t, format) : errorText(error, t))}
      />
      <Button icon="folder-open-outline" label={t("importer.start.choose")} busy={isPending} onPress={() => choose()} />
    </>
  );
  return (
    <Screen title={t("importer.title")} subtitle={t("importer.step", { step: 1 })} footer={footer} narrow>
      <PlanRoom />
      <Column gap={4}>
        <Text variant="title" role="heading" aria-level={2}>
          {t("importer.start.daysOff")}
        </Text>
        <Text tone="muted">{t("importer.start.daysOffHint")}</Text>
      </Column>

      <RestDays />
      <Holidays showPast />

      <Section title={t("importer.start.title")}>
        <ListRow
          icon="grid-outline"
          tone="success"
          title={t("importer.start.file")}
          subtitle={t("importer.start.fileHint", limitsIn(format))}
        />
        <Divider />
        <ListRow
          icon="book-outline"
          title={t("importer.start.notebook")}
          subtitle={t("importer.start.notebookHint")}
          onPress={() => router.push("/loans/new")}
        />
      </Section>
      <PastImports />
    </Screen>
  );
}
