import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, ConfirmSheet, ErrorNotice } from "@/components/ui";
import { useSave } from "@/hooks/useSave";
import { isWorking } from "@/shared/permissions";
import type { Member } from "@/shared/records";

/** Deactivates a member, withdraws an invitation, or undoes either. */
export function MemberAccess({ member, onChanged }: { member: Member; onChanged(): void }): ReactElement | null {
  const { t } = useTranslation();
  const { save, error } = useSave();
  const [asking, setAsking] = useState(false);

  async function toggle(): Promise<void> {
    if (await save({ name: "member.edit", body: { id: member.id, patch: { active: !member.active } } })) onChanged();
  }

  // A deleted account leaves no address to come back with.
  if (!member.email) return null;
  if (!isWorking(member)) {
    return (
      <>
        <ErrorNotice message={error} />
        <Button
          variant="secondary"
          label={member.active ? t("team.member.withdraw") : t("team.member.reactivate")}
          onPress={toggle}
        />
      </>
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        icon="person-remove-outline"
        label={t("team.member.deactivate")}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        danger
        title={t("team.member.deactivateTitle", { name: member.name })}
        message={t("team.member.deactivateMessage")}
        confirmLabel={t("team.member.deactivate")}
        error={error}
        onConfirm={toggle}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
