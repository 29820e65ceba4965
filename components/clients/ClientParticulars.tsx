import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { InfoRow, Section } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { can } from "@/shared/permissions";
import type { Client } from "@/shared/records";
import { PinButton } from "./PinButton";

export function ClientParticulars({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const { me, areas, members } = useBook(({ me, areas, members }) => ({ me, areas, members }));
  const { lat, lng } = client;

  const rows = [
    [t("clients.idNumber"), client.idNumber],
    [t("terms.phone"), client.phone],
    [t("clients.address"), client.addressText],
    [t("terms.area"), areas.find((area) => area.id === client.areaId)?.name ?? t("terms.noArea")],
    [t("terms.collector"), members.find((member) => member.id === client.collectorId)?.name],
    [t("terms.notes"), client.notes],
    [
      t("clients.pin.position"),
      lat === undefined || lng === undefined ? t("clients.pin.none") : `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
    ],
  ] as const;

  return (
    <Section title={t("clients.details")} icon="person-outline">
      {rows.map(([label, value]) => (value ? <InfoRow key={label} label={label} value={value} /> : null))}
      {can(me, "collect") && <PinButton client={client} />}
    </Section>
  );
}
