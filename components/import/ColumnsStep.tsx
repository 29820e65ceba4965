import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Chips, ErrorNotice, Notice, ProgressBar, Row, Screen, Section } from "@/components/ui";
import type { ChosenFile, ImportReading } from "@/hooks/useImportReading";
import { ColumnMatches } from "./ColumnMatches";
import { OpenQuestion } from "./OpenQuestion";

interface Props {
  file: ChosenFile;
  source: ImportReading;
  /** How far the preview has got, while it is being worked out. */
  share?: number;
  error?: string;
  onBack(): void;
  onContinue(): unknown;
}

export function ColumnsStep({ file, source, share, error, onBack, onContinue }: Props): ReactElement {
  const { t } = useTranslation();
  const [tried, setTried] = useState(false);
  const { missing = [], questions = [] } = source.reading ?? {};
  const obstacle =
    missing.length > 0
      ? t(`importer.missing.${missing[0]}`)
      : questions.some(({ topic }) => !source.answers[topic]) && t("importer.columns.unanswered");

  const footer = (
    <>
      <ErrorNotice message={(tried && obstacle) || error} />
      {share !== undefined && <ProgressBar value={share} label={t("importer.columns.preview")} />}
      <Row>
        <Button variant="secondary" label={t("common.back")} onPress={onBack} />
        <Button
          grow
          label={t("importer.columns.preview")}
          busy={source.isReading}
          disabled={source.isReading}
          onPress={() => (obstacle ? setTried(true) : onContinue())}
        />
      </Row>
    </>
  );
  return (
    <Screen
      title={t("importer.title")}
      subtitle={`${t("importer.step", { step: 2 })} · ${file.name}`}
      footer={footer}
      narrow
    >
      {file.tables.length > 1 && (
        <Chips
          label={t("importer.columns.sheet")}
          hint={t("importer.columns.sheetHint")}
          options={file.tables.map(({ name }, index) => ({ value: index, label: name }))}
          value={file.tables.indexOf(source.table)}
          onChange={(index) => source.chooseTable(file.tables[index])}
        />
      )}
      {missing.map((column) => (
        <Notice
          key={column}
          tone="warning"
          title={t(`importer.missing.${column}`)}
          message={t("importer.columns.missingHint")}
        />
      ))}
      {questions.length > 0 && (
        <Section title={t("importer.columns.questions")} icon="help-circle-outline" tone="warning">
          {questions.map((question) => (
            <OpenQuestion
              key={`${source.table.name} ${question.topic}`}
              question={question}
              answers={source.answers}
              insist={tried}
              onAnswer={source.answer}
            />
          ))}
        </Section>
      )}
      <ColumnMatches source={source} />
    </Screen>
  );
}
