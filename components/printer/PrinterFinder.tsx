import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Column, ListRow, LoadingState, Notice } from "@/components/ui";
import { space } from "@/constants/theme";
import { usePrinterScan } from "@/hooks/usePrinterScan";
import { USUAL_PRINT_OPTIONS, type ChosenPrinter } from "@/lib/printer/choice";
import type { Printer } from "@/lib/printer/link";
import { PrinterProblemNotice } from "./PrinterProblemNotice";

function Scan({ onPick }: { onPick(printer: Printer): void }): ReactElement {
  const { t } = useTranslation();
  const { phase, found, error, start } = usePrinterScan();
  const scanning = phase === "scanning";

  return (
    <Column gap={space.sm}>
      <Button
        variant="secondary"
        icon="search"
        label={scanning ? t("printer.finding") : t("printer.find")}
        busy={scanning}
        onPress={start}
      />
      {found.map((printer) => (
        <ListRow key={printer.id} icon="print-outline" title={printer.name} onPress={() => onPick(printer)} />
      ))}
      <PrinterProblemNotice error={error} />
      {phase === "ended" && !error && found.length === 0 && <Notice tone="warning" message={t("printer.noneFound")} />}
    </Column>
  );
}

export function PrinterFinder({ onChoose }: { onChoose(printer: ChosenPrinter): Promise<void> }): ReactElement {
  const [choosing, setChoosing] = useState(false);

  async function choose(printer: Printer): Promise<void> {
    setChoosing(true);
    await onChoose({ ...printer, ...USUAL_PRINT_OPTIONS });
    setChoosing(false);
  }

  // Taking the list away also ends the scan, which would slow the link.
  return choosing ? <LoadingState /> : <Scan onPick={(printer) => void choose(printer)} />;
}
