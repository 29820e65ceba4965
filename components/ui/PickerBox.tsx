import type { ReactElement } from "react";
import { Keyboard } from "react-native";
import { fieldStyles } from "./Field";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface PickerBoxProps {
  label: string;
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  invalid: boolean;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function PickerBox({ label, text, placeholder, icon, invalid, onPress }: PickerBoxProps): ReactElement {
  return (
    <Touchable
      aria-label={`${label}: ${text ?? placeholder}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[fieldStyles.box, invalid && fieldStyles.invalid]}
    >
      <Text tone={text ? "ink" : "muted"} style={fieldStyles.value}>
        {text ?? placeholder}
      </Text>
      <Icon name={icon} size={18} tone="muted" />
    </Touchable>
  );
}
