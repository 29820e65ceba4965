import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { reasonSchema } from "@/shared/primitives";
import { Button } from "./Button";
import { ErrorNotice } from "./Notice";
import { Sheet, type SheetProps } from "./Sheet";
import { Text } from "./Text";
import { TextField } from "./TextField";

interface ConfirmSheetProps extends Omit<SheetProps, "footer"> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  error?: string;
  onConfirm: () => unknown;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  danger,
  error,
  onConfirm,
  children,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorNotice message={error} />
      <Button variant={danger ? "danger" : "primary"} label={confirmLabel} onPress={onConfirm} />
      <Button variant="ghost" label={cancelLabel ?? t("common.back")} onPress={sheet.onClose} />
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      {message ? <Text>{message}</Text> : null}
      {children}
    </Sheet>
  );
}

interface ReasonSheetProps extends Omit<ConfirmSheetProps, "onConfirm"> {
  label?: string;
  onConfirm: (reason: string) => unknown;
}

export function ReasonSheet(props: ReasonSheetProps): ReactElement | null {
  return props.visible ? <OpenReasonSheet {...props} /> : null;
}

function OpenReasonSheet({ label, onConfirm, children, ...sheet }: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [tried, setTried] = useState(false);
  const reason = reasonSchema.safeParse(text);
  return (
    <ConfirmSheet
      {...sheet}
      dirty={text !== ""}
      onConfirm={() => (reason.success ? onConfirm(reason.data) : setTried(true))}
    >
      {children}
      <TextField
        multiline
        label={label ?? t("terms.reason")}
        value={text}
        onChangeText={setText}
        error={tried ? reason.error?.issues[0].message : undefined}
      />
    </ConfirmSheet>
  );
}
