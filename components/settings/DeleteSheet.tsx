import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet, Notice, Sheet, TextField } from "@/components/ui";
import { useAttempt } from "@/hooks/useAttempt";
import { useSyncStatus } from "@/hooks/useSyncStatus";

interface DeleteSheetProps {
  what: "account" | "business";
  /** To be typed, so that no slip of a thumb can do this. */
  name: string;
  onDelete: () => Promise<void>;
  onClose: () => void;
}

export function DeleteSheet({ what, name, onDelete, onClose }: DeleteSheetProps): ReactElement {
  const { t } = useTranslation();
  const { pending, syncNow } = useSyncStatus();
  const { attempt, error } = useAttempt();
  const [typed, setTyped] = useState("");
  const [tried, setTried] = useState(false);
  const matches = typed.trim().toLowerCase() === name.toLowerCase();
  const title = t(`settings.delete.${what}.title`);
  const instruction = t("settings.typeExactly", { text: name });

  if (what === "account" && pending > 0) {
    return (
      <Sheet visible title={title} onClose={onClose}>
        <Notice tone="warning" message={t("settings.unsent")} action={{ label: t("common.retry"), onPress: syncNow }} />
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      visible
      danger
      title={title}
      message={t(`settings.delete.${what}.message`)}
      confirmLabel={t("settings.deleteForGood")}
      error={error}
      onConfirm={() => (matches ? attempt(onDelete) : setTried(true))}
      onClose={onClose}
    >
      <TextField
        label={t("settings.typeToConfirm")}
        hint={instruction}
        error={tried && !matches ? instruction : undefined}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </ConfirmSheet>
  );
}
