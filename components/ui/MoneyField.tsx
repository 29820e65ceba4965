import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatWithMask, type MaskArray } from "react-native-mask-input";
import { useFormat } from "@/hooks/useFormat";
import { unreadableAmount } from "@/lib/i18n/unreadableAmount";
import { groupDigits } from "@/shared/format";
import { TextField, type TextFieldProps } from "./TextField";

/** Groups thousands with spaces, which mean the same in every language, and never moves or adds a decimal mark. */
function amountMask(text = ""): MaskArray {
  const grouped = text.replace(/\s/g, "").replace(/^\d+(?=([.,]\d{0,2})?$)/, (whole) => groupDigits(whole, " "));
  return grouped.split("").map((character) => (character === " " ? character : /\S/));
}

/** One character typed or deleted, anywhere but at the end. */
function isEditInside(before: string, after: string): boolean {
  const [shorter, longer] = [before, after].sort((a, b) => a.length - b.length);
  return (
    !longer.startsWith(shorter) && [...longer].some((_, at) => longer.slice(0, at) + longer.slice(at + 1) === shorter)
  );
}

const masking = (text: string): { masked: string; unmasked: string } => formatWithMask({ text, mask: amountMask });

/** Holds the text as typed. Read it with `format.readAmount`. */
export function MoneyField({ value, onChangeText, hint, ...props }: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  // Regrouping would throw the caret to the end, so an edit inside the number is shown as it was made.
  const [edited, setEdited] = useState("");
  const shown = masking(edited).unmasked === value ? edited : masking(value).masked;
  const cents = format.readAmount(value);
  const understood = cents === undefined ? unreadableAmount(t, format) : format.money(cents);

  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      maxLength={32}
      prefix={format.currencySymbol}
      {...props}
      hint={[value && understood, hint].filter(Boolean).join(" · ")}
      value={shown}
      onChangeText={(text) => {
        setEdited(isEditInside(shown, text) ? text : "");
        onChangeText(masking(text).unmasked);
      }}
      onBlur={(event) => {
        setEdited("");
        props.onBlur?.(event);
      }}
    />
  );
}
