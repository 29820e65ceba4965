import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { colors } from "@/constants/theme";
import { Field, fieldStyles, type FieldProps } from "./Field";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export interface TextFieldProps extends FieldProps, TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  icon?: IconName;
  prefix?: string;
  suffix?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  optional,
  hint,
  error,
  icon,
  prefix,
  suffix,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <Field {...{ label, hideLabel, optional, hint, error }}>
      <View style={[fieldStyles.box, focused && fieldStyles.focused, !!error && fieldStyles.invalid]}>
        {icon && <Icon name={icon} size={18} tone="muted" />}
        {prefix ? (
          <Text variant="strong" tone="muted" style={styles.affix}>
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.placeholder}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[fieldStyles.input, input.multiline && styles.multiline, style]}
        />
        {typeof suffix === "string" ? (
          <Text variant="strong" tone="muted" style={styles.affix}>
            {suffix}
          </Text>
        ) : (
          suffix
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  affix: { flexShrink: 0 },
  multiline: { minHeight: 88, textAlignVertical: "top" },
});
