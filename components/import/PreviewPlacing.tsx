import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice, Section, Select, Text } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { placingOf, type CollectorChoices } from "@/lib/import/placing";
import type { PreviewRow } from "@/lib/import/preview";
import { listed } from "@/lib/import/cells";
import { activeCollectors, areaNames, grantsNeeded } from "@/lib/team/assignments";
import { can } from "@/shared/permissions";

/** More names than this means that the column holds something other than collectors. */
const MOST_COLLECTORS = 40;

interface Props {
  rows: readonly PreviewRow[];
  choices: CollectorChoices;
  onChange(choices: CollectorChoices): void;
}

export function PreviewPlacing({ rows, choices, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const book = useBook(({ business, areas, members }) => ({ business, areas, members }));
  const { collectors, newAreas, byClient } = useMemo(() => placingOf(rows, book, choices), [rows, book, choices]);
  const placings = [...byClient.values()];
  const unseen = activeCollectors(book.members).length > 0 ? placings.filter(({ areaId }) => !areaId).length : 0;
  if (collectors.length + newAreas.length + unseen === 0) return null;

  const options = [
    ...book.members.filter((member) => can(member, "collect")).map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: t("importer.preview.nobody") },
  ];
  return (
    <Section title={t("importer.preview.routes")} icon="map-outline">
      {newAreas.length > 0 && (
        <Text>{t("importer.preview.newAreas", { areas: listed(newAreas.map(({ name }) => name)) })}</Text>
      )}
      {collectors.slice(0, MOST_COLLECTORS).map(({ key, name, memberId }) => (
        <Select
          key={key}
          label={t("importer.preview.collector", { name })}
          hint={memberId ? undefined : t("importer.preview.nobodyHint")}
          options={options}
          value={memberId ?? null}
          onChange={(id) => onChange({ ...choices, [key]: id })}
        />
      ))}
      {grantsNeeded(placings, book.members).map(({ member, areaIds }) => (
        <Notice
          key={member.id}
          message={t("team.assign.grant", {
            name: member.name,
            areas: areaNames(areaIds, [...book.areas, ...newAreas]),
          })}
        />
      ))}
      {unseen > 0 && <Notice tone="warning" message={t("importer.preview.noArea", { count: unseen })} />}
    </Section>
  );
}
