import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Field, type FieldProps } from "./Field";
import { OptionSheet, type Choice } from "./OptionSheet";
import { PickerBox } from "./PickerBox";

interface SelectProps<Value> extends FieldProps, Choice<Value> {
  placeholder?: string;
}

export function Select<Value>({ options, value, onChange, placeholder, ...field }: SelectProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <Field {...field}>
      <PickerBox
        label={field.label}
        text={chosen?.label}
        placeholder={placeholder ?? t("ui.choose")}
        icon="chevron-down"
        invalid={!!field.error}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        visible={open}
        onClose={() => setOpen(false)}
        label={field.label}
        {...{ options, value, onChange }}
      />
    </Field>
  );
}
