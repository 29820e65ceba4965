import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ShareWays } from "@/components/receipts/ShareWays";
import { Button, Sheet } from "@/components/ui";
import { useDocumentContext } from "@/hooks/useDocumentContext";
import { simulationMessage, simulationReport, type Simulation } from "@/lib/documents/reports/simulation";
import type { ButtonLook } from "./ExportButton";

type Shared = Simulation & { phone?: string };

// Apart from the button, so that nothing is worded while the terms are still being typed.
function SimulationWays({ phone, ...simulation }: Shared): ReactElement {
  const context = useDocumentContext();
  return (
    <ShareWays
      content={simulationReport(context, simulation)}
      message={simulationMessage(context, simulation)}
      phone={phone}
    />
  );
}

export function ShareSimulationButton({ small, grow, style, ...shared }: Shared & ButtonLook): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const label = t("reports.simulation.share");
  return (
    <>
      <Button
        {...{ small, grow, style }}
        variant="secondary"
        icon="share-social-outline"
        label={label}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <SimulationWays {...shared} />
      </Sheet>
    </>
  );
}
