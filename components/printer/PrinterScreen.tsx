import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, ListRow, Notice, Row, Screen, Section, SwitchRow, Text, toast } from "@/components/ui";
import { space } from "@/constants/theme";
import { useDocumentContext } from "@/hooks/useDocumentContext";
import { usePrinter } from "@/hooks/usePrinter";
import { printerTestPage } from "@/lib/documents/exampleSlips";
import type { ChosenPrinter } from "@/lib/printer/choice";
import { PrinterFinder } from "./PrinterFinder";
import { PrinterProblemNotice } from "./PrinterProblemNotice";

export function PrinterScreen(): ReactElement {
  const { t } = useTranslation();
  const context = useDocumentContext("member");
  const { supported, chosen, remember, print } = usePrinter();
  const [error, setError] = useState<unknown>();

  const change = (printer: ChosenPrinter | null): Promise<void> =>
    remember(printer).then(() => setError(undefined), setError);

  async function printTestPage(): Promise<void> {
    setError(undefined);
    await print(printerTestPage(context)).then(({ name }) => toast(t("printer.sent", { name })), setError);
  }

  return (
    <Screen title={t("printer.title")} back="/settings" narrow>
      <PrinterProblemNotice error={error} />
      {supported && chosen && (
        <Section title={t("printer.chosen")}>
          <ListRow icon="print-outline" tone="success" title={chosen.name} subtitle={t("printer.chosenHint")} />
          <SwitchRow
            label={t("printer.pictures")}
            hint={t("printer.picturesHint")}
            value={chosen.pictures}
            onChange={(pictures) => void change({ ...chosen, pictures })}
          />
          <SwitchRow
            label={t("printer.plainLetters")}
            hint={t("printer.plainLettersHint")}
            value={chosen.plainLetters}
            onChange={(plainLetters) => void change({ ...chosen, plainLetters })}
          />
          <Row gap={space.sm} wrap>
            <Button grow label={t("printer.test.print")} onPress={printTestPage} />
            <Button variant="secondary" label={t("printer.forget")} onPress={() => change(null)} />
          </Row>
        </Section>
      )}
      <Section title={t("printer.bluetooth")} icon="bluetooth">
        {supported ? (
          <>
            <Text tone="muted">{t("printer.howTo")}</Text>
            <PrinterFinder onChoose={change} />
          </>
        ) : (
          <Notice message={t("printer.problem.unsupported")} />
        )}
      </Section>
      <Section title={t("documents.ways.wifi")} icon="wifi-outline">
        <Text tone="muted">{t("printer.wifiHowTo")}</Text>
      </Section>
    </Screen>
  );
}
