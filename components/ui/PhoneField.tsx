import type { ReactElement } from "react";
import { formatWithMask } from "react-native-mask-input";
import { TextField, type TextFieldProps } from "./TextField";

// Every country groups its numbers differently, so the mask only keeps out what no phone number holds.
const PHONE_MASK = Array.from({ length: 30 }, () => /[\d+() .-]/);

export function PhoneField({ onChangeText, ...props }: TextFieldProps): ReactElement {
  return (
    <TextField
      inputMode="tel"
      autoComplete="off"
      {...props}
      onChangeText={(text) => onChangeText(formatWithMask({ text, mask: PHONE_MASK }).masked)}
    />
  );
}
