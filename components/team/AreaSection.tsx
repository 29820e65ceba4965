import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, ListRow, Section, Text } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { activeCollectors } from "@/lib/team/assignments";
import type { Id } from "@/shared/primitives";
import type { Area } from "@/shared/records";
import { AreaSheet } from "./AreaSheet";

export function AreaSection(): ReactElement {
  const { t } = useTranslation();
  const { areas, members, clients } = useBook(({ areas, members, clients }) => ({ areas, members, clients }));
  const [editing, setEditing] = useState<{ area?: Area }>();
  const clientCounts = useMemo(() => {
    const counts = new Map<Id | undefined, number>();
    for (const { areaId } of clients.values()) counts.set(areaId, (counts.get(areaId) ?? 0) + 1);
    return counts;
  }, [clients]);

  return (
    <Section
      title={t("team.area.title")}
      action={<Button small icon="add" label={t("team.area.add")} onPress={() => setEditing({})} />}
    >
      {areas.length === 0 && <Text tone="muted">{t("team.area.empty")}</Text>}
      {areas.map((area) => {
        const staff = activeCollectors(members).filter((member) => member.areaIds.includes(area.id));
        const names = staff.map((member) => member.name).join(", ") || t("team.area.noCollector");
        return (
          <ListRow
            key={area.id}
            icon="location-outline"
            tone={staff.length > 0 ? "ink" : "warning"}
            title={area.name}
            subtitle={`${t("activity.clients", { count: clientCounts.get(area.id) ?? 0 })} · ${names}`}
            onPress={() => setEditing({ area })}
          />
        );
      })}
      {editing && <AreaSheet area={editing.area} onClose={() => setEditing(undefined)} />}
    </Section>
  );
}
