import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PrinterFinder } from "@/components/printer/PrinterFinder";
import { PrinterProblemNotice } from "@/components/printer/PrinterProblemNotice";
import { Button, Row, Sheet, Text, toast } from "@/components/ui";
import { space } from "@/constants/theme";
import { useExport } from "@/hooks/useExport";
import { usePrinter } from "@/hooks/usePrinter";
import type { Slip } from "@/lib/documents/slip";
import type { ChosenPrinter } from "@/lib/printer/choice";
import { ShareWays } from "./ShareWays";

/** Print goes straight to the remembered printer. When that cannot be, a sheet says why and offers the other ways. */
export function SlipActions({ slip, phone }: { slip: Slip; phone?: string }): ReactElement {
  const { t } = useTranslation();
  const pdf = useExport(slip.fileName);
  const printer = usePrinter();
  const [sharing, setSharing] = useState(false);
  const [printError, setPrintError] = useState<unknown>();
  const shared = { content: slip, message: slip, phone };

  async function print(newPrinter?: ChosenPrinter): Promise<void> {
    try {
      if (newPrinter) await printer.remember(newPrinter);
      const { name } = await printer.print(slip, newPrinter);
      setPrintError(undefined);
      toast(t("printer.sent", { name }));
    } catch (error) {
      setPrintError(error);
    }
  }

  return (
    <>
      <Row gap={space.sm} wrap>
        <Button
          small
          grow
          variant="secondary"
          icon="print-outline"
          label={t("documents.print")}
          onPress={() => print()}
        />
        <Button
          small
          grow
          variant="secondary"
          label={t("documents.pdf")}
          onPress={() => pdf.run(({ draw }) => draw(slip))}
        />
        <Button
          small
          grow
          variant="secondary"
          icon="share-social-outline"
          label={t("common.share")}
          onPress={() => setSharing(true)}
        />
      </Row>
      <Sheet visible={sharing} title={t("common.share")} onClose={() => setSharing(false)}>
        <ShareWays {...shared} />
      </Sheet>
      <Sheet visible={printError !== undefined} title={t("documents.print")} onClose={() => setPrintError(undefined)}>
        <PrinterProblemNotice error={printError} />
        {printer.supported && printer.chosen && (
          <Button icon="print-outline" label={t("common.retry")} onPress={() => print()} />
        )}
        {printer.supported && <PrinterFinder onChoose={print} />}
        <Text variant="label">{t("printer.instead")}</Text>
        <ShareWays {...shared} paperFirst />
      </Sheet>
    </>
  );
}
