import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chips, ConfirmSheet, Notice, Sheet, toast } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useSave } from "@/hooks/useSave";
import { activeCollectors } from "@/lib/team/assignments";
import type { Member } from "@/shared/records";

export function HandOverSheet({ from, onClose }: { from: Member; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { save, error } = useSave();
  const others = useBook((book) => activeCollectors(book.members).filter((member) => member.id !== from.id));
  const [toMemberId, setToMemberId] = useState(others.length === 1 ? others[0].id : undefined);
  const [tried, setTried] = useState(false);
  const title = t("team.handOver.title", { name: from.name });

  async function handOver(): Promise<void> {
    setTried(true);
    if (!toMemberId || !(await save({ name: "route.handOver", body: { fromMemberId: from.id, toMemberId } }))) return;
    toast(t("activity.action.route.handOver"));
    onClose();
  }

  if (others.length === 0) {
    return (
      <Sheet visible title={title} onClose={onClose}>
        <Notice message={t("team.handOver.nobody")} />
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      visible
      title={title}
      message={t("team.handOver.message", { name: from.name })}
      confirmLabel={t("team.handOver.confirm")}
      error={error}
      onConfirm={handOver}
      onClose={onClose}
    >
      <Chips
        label={t("team.handOver.to")}
        options={others.map(({ id, name }) => ({ value: id, label: name }))}
        value={toMemberId}
        onChange={setToMemberId}
        error={tried && !toMemberId ? t("team.handOver.choose") : undefined}
      />
    </ConfirmSheet>
  );
}
