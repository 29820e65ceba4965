import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatWithMask, type MaskArray } from "react-native-mask-input";
import { useFormat } from "@/hooks/useFormat";
import { groupDigits } from "@/shared/format";
import { TextField, type TextFieldProps } from "./TextField";

const EXAMPLE_CENTS = 125_075;

/** Groups thousands with spaces, which mean the same in every language, and never moves or adds a decimal mark. */
function amountMask(text = ""): MaskArray {
  const grouped = text.replace(/\s/g, "").replace(/^\d+(?=([.,]\d{0,2})?$)/, (whole) => groupDigits(whole, " "));
  return grouped.split("").map((character) => (character === " " ? character : /\S/));
}

/** Holds the text as typed. Read it with `format.readAmount`. */
export function MoneyField({ value, onChangeText, hint, ...props }: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const cents = format.readAmount(value);
  const understood =
    cents === undefined ? t("invalid.amount", { example: format.amount(EXAMPLE_CENTS) }) : format.money(cents);

  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      maxLength={32}
      prefix={format.currencySymbol}
      {...props}
      hint={[value && understood, hint].filter(Boolean).join(" · ")}
      value={formatWithMask({ text: value, mask: amountMask }).masked}
      onChangeText={(text) => onChangeText(formatWithMask({ text, mask: amountMask }).unmasked)}
    />
  );
}
