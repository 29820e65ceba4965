import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Holidays } from "@/components/calendar/Holidays";
import { RestDays } from "@/components/calendar/RestDays";
import { Button, Column, Divider, ErrorNotice, ListRow, ProgressBar, Screen, Section, Text } from "@/components/ui";
import { useBookStore } from "@/hooks/useBookStore";
import { useFormat } from "@/hooks/useFormat";
import type { ChosenFile } from "@/hooks/useImportReading";
import { pickSpreadsheet } from "@/lib/device/pickSpreadsheet";
import { errorText } from "@/lib/i18n/errorText";
import { FileError } from "@/lib/import/fileError";
import { limitsIn, wordFileError } from "@/lib/import/wording";
import { PastImports } from "./PastImports";
import { PlanRoom } from "./PlanRoom";
import { UnfinishedImport } from "./UnfinishedImport";

export function StartStep({ onFile }: { onFile(file: ChosenFile): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useBookStore();
  const [share, setShare] = useState(0);
  const {
    mutate: choose,
    isPending,
    error,
  } = useMutation({
    mutationFn: async () => {
      setShare(0);
      const picked = await pickSpreadsheet();
      if (!picked) return;
      const { readTables } = await import("@/lib/import/readTables");
      onFile({
        id: store.newId(),
        name: picked.name,
        tables: await readTables(picked.bytes, (done) => setShare(Math.round(done * 20) / 20)),
      });
    },
  });

  const footer = (
    <>
      <ErrorNotice
        message={error && (error instanceof FileError ? wordFileError(error, t, format) : errorText(error, t))}
      />
      {isPending && share > 0 && <ProgressBar value={share} label={t("importer.start.reading")} />}
      <Button icon="folder-open-outline" label={t("importer.start.choose")} busy={isPending} onPress={() => choose()} />
    </>
  );
  return (
    <Screen title={t("importer.title")} subtitle={t("importer.step", { step: 1 })} footer={footer} narrow>
      <PlanRoom />
      <UnfinishedImport />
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
          onPress={() => isPending || choose()}
        />
        <Divider />
        <ListRow
          icon="book-outline"
          title={t("importer.start.notebook")}
          subtitle={t("importer.start.notebookHint")}
          onPress={() => router.push("/loans/new?underWay=1")}
        />
      </Section>
      <PastImports />
    </Screen>
  );
}
