import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chips, ConfirmSheet, Notice, toast } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useSave } from "@/hooks/useSave";
import { areaNames, planAssignment, type Assignment } from "@/lib/team/assignments";
import { can } from "@/shared/permissions";
import type { Id } from "@/shared/primitives";

interface Props {
  clientIds: Id[];
  onAssigned(): void;
  onClose(): void;
}

export function AssignSheet({ clientIds, onAssigned, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { save, error } = useSave();
  const { clients, areas, members } = useBook(({ clients, areas, members }) => ({ clients, areas, members }));
  const [assignment, setAssignment] = useState<Assignment>({});
  const [tried, setTried] = useState(false);

  const chosen = clientIds.flatMap((id) => clients.get(id) ?? []);
  const { drafts, grants, released, obstacle } = planAssignment(chosen, assignment, members);

  async function assign(): Promise<void> {
    setTried(true);
    if (obstacle || !(await save(drafts))) return;
    toast(t("activity.action.clients.assign"));
    onClose();
    onAssigned();
  }

  const optionsOf = (items: readonly { id: Id; name: string }[], none: string) => [
    { value: undefined, label: t("team.assign.keep") },
    ...items.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: none },
  ];
  return (
    <ConfirmSheet
      visible
      title={t("team.assign.open", { count: chosen.length })}
      confirmLabel={t("team.assign.confirm")}
      error={tried && obstacle ? t(`team.assign.${obstacle}`) : error}
      onConfirm={assign}
      onClose={onClose}
    >
      <Chips
        label={t("terms.area")}
        options={optionsOf(areas, t("terms.noArea"))}
        value={assignment.areaId}
        onChange={(areaId) => setAssignment({ ...assignment, areaId })}
      />
      <Chips
        label={t("terms.collector")}
        options={optionsOf(
          members.filter((member) => can(member, "collect")),
          t("team.assign.anyCollector"),
        )}
        value={assignment.collectorId}
        onChange={(collectorId) => setAssignment({ ...assignment, collectorId })}
      />
      {released > 0 && <Notice message={t("team.assign.released", { count: released })} />}
      {grants.map(({ member, areaIds }) => (
        <Notice
          key={member.id}
          message={t("team.assign.grant", { name: member.name, areas: areaNames(areaIds, areas) })}
        />
      ))}
    </ConfirmSheet>
  );
}
