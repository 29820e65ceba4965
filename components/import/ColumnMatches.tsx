import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Section, Select, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import type { ImportReading } from "@/hooks/useImportReading";
import { columnLetter, isBlank } from "@/lib/import/cells";
import { extraNote, FIELDS, payment } from "@/lib/import/fields";
import { quoted } from "@/lib/import/wording";

export function ColumnMatches({ source: { table, columns, match } }: { source: ImportReading }): ReactElement {
  const { t } = useTranslation();
  const optionsFor = (column: number) => [
    { value: undefined, label: t("importer.columns.unused") },
    { value: extraNote(column), label: t("importer.columns.toNotes") },
    { value: payment(column), label: t("importer.columns.toPaid") },
    ...FIELDS.map((value) => ({ value, label: t(`importer.field.${value}`) })),
  ];
  const samples = useMemo(
    () =>
      table.headings.map((_, column) =>
        quoted(table.rows.find(({ cells }) => !isBlank(cells[column] ?? ""))?.cells[column]),
      ),
    [table],
  );

  return (
    <Section title={t("importer.columns.title")} icon="grid-outline">
      <Text tone="muted">{t("importer.columns.hint")}</Text>
      <View style={styles.grid}>
        {table.headings.map((heading, column) =>
          heading || samples[column] ? (
            <View key={column} style={styles.match}>
              <Select
                label={[columnLetter(column), quoted(heading)].filter(Boolean).join(" · ")}
                hint={samples[column] && t("importer.columns.sample", { value: samples[column] })}
                options={optionsFor(column)}
                value={[...FIELDS, extraNote(column), payment(column)].find((field) => columns[field] === column)}
                onChange={(field) => match(column, field)}
              />
            </View>
          ) : null,
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  match: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
});
