import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors, fonts, radius, space, tones } from "@/constants/theme";
import { Column } from "./Layout";
import { Text } from "./Text";

export interface FieldProps {
  label: string;
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  error?: string;
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  optional,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap={6}>
      {!hideLabel && (
        <Text variant="label">
          {label}
          {optional && <Text variant="small" style={fieldStyles.optional}>{` · ${t("common.optional")}`}</Text>}
        </Text>
      )}
      {children}
      <FieldError message={error} />
      {hint && !error ? <Text variant="small">{hint}</Text> : null}
    </Column>
  );
}

export function FieldError({ message }: { message?: string }): ReactElement | null {
  return message ? (
    <Text role="alert" aria-live="polite" variant="small" tone="danger">
      {message}
    </Text>
  ) : null;
}

export const fieldStyles = StyleSheet.create({
  optional: { fontSize: 12, textTransform: "none", letterSpacing: 0 },
  box: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.white,
  },
  focused: { borderColor: colors.ink, outlineColor: colors.ink, outlineWidth: 1, outlineStyle: "solid" },
  invalid: { borderColor: tones.danger.color, outlineColor: tones.danger.color },
  // Below 16, Safari zooms the page on focus. The box shows the focus, so the input draws no outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: space.md,
    paddingHorizontal: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  value: { flex: 1, fontSize: 16, paddingVertical: space.sm },
});
