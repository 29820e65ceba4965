import { useState, type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, Column, Notice, Row, Select } from "@/components/ui";
import { space } from "@/constants/theme";
import { useBook } from "@/hooks/useBook";
import { can, seesArea } from "@/shared/permissions";
import type { ClientDetails } from "@/shared/records";
import { NewAreaSheet } from "./NewAreaSheet";

/** Area and collector. A collector who lends chooses only among their own areas. */
export function AssignmentFields({ control }: { control: Control<ClientDetails> }): ReactElement {
  const { t } = useTranslation();
  const { me, areas, members } = useBook(({ me, areas, members }) => ({ me, areas, members }));
  const area = useController({ control, name: "areaId" });
  const collector = useController({ control, name: "collectorId" });
  const [addingArea, setAddingArea] = useState(false);

  const manages = can(me, "manage");
  const areaId = area.field.value || undefined;
  const assigned = members.find((member) => member.id === collector.field.value);
  const candidates = members.filter((member) => can(member, "collect") || member === assigned);
  const hasTeam = manages && candidates.length > 1;

  return (
    <>
      <Column gap={space.sm}>
        <Select
          label={t("terms.area")}
          options={[
            ...(manages ? [{ value: "", label: t("terms.noArea") }] : []),
            ...areas.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={area.field.value ?? ""}
          onChange={(id) => area.field.onChange(id)}
          error={area.fieldState.error?.message}
        />
        {manages && (
          <Row>
            <Button
              small
              variant="secondary"
              icon="add"
              label={t("clients.form.newArea")}
              onPress={() => setAddingArea(true)}
            />
          </Row>
        )}
      </Column>
      {hasTeam && (
        <Select
          label={t("terms.collector")}
          options={[
            { value: "", label: t("clients.form.anyCollector") },
            ...candidates.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={collector.field.value ?? ""}
          onChange={(id) => collector.field.onChange(id)}
        />
      )}
      {hasTeam && assigned?.active && !seesArea(assigned, areaId) && (
        <Notice tone="warning" message={t("clients.form.outsideCollectorsAreas", { name: assigned.name })} />
      )}
      {hasTeam && !assigned && !areaId && <Notice message={t("clients.form.noAreaHint")} />}
      {addingArea && <NewAreaSheet onChoose={(id) => area.field.onChange(id)} onClose={() => setAddingArea(false)} />}
    </>
  );
}
