import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet, Notice } from "@/components/ui";
import { useAttempt } from "@/hooks/useAttempt";
import { useSession } from "@/hooks/useSession";
import { useSyncStatus } from "@/hooks/useSyncStatus";

interface Props {
  visible: boolean;
  onClose(): void;
}

/** Needs no open book, so it also serves while the first copy is under way. */
export function SignOutSheet({ visible, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const signOut = useSession((session) => session.signOut);
  const { pending, syncNow } = useSyncStatus();
  const { attempt, error } = useAttempt();

  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      title={t("sync.signOut.title")}
      message={t("sync.signOut.message")}
      confirmLabel={t("sync.signOut.confirm")}
      danger
      error={error}
      onConfirm={() => attempt(() => signOut().then(onClose))}
    >
      {pending > 0 && (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          title={t("sync.signOut.unsent", { count: pending })}
          message={t("sync.signOut.kept")}
          action={{ label: t("sync.now"), onPress: () => syncNow() }}
        />
      )}
    </ConfirmSheet>
  );
}
