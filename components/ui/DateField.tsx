import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "./Button";
import { DateInput, type DateInputProps } from "./DateInput";
import { Field, type FieldProps } from "./Field";
import { Column, Row } from "./Layout";

interface DateFieldProps extends FieldProps, Omit<DateInputProps, "invalid"> {
  onClear?: () => void;
}

export function DateField({ value, onChange, min, max, onClear, ...field }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field {...field}>
      <Row align="flex-start">
        <Column grow>
          <DateInput label={field.label} invalid={!!field.error} {...{ value, onChange, min, max }} />
        </Column>
        {onClear && value ? <IconButton variant="ghost" icon="close" label={t("ui.clear")} onPress={onClear} /> : null}
      </Row>
    </Field>
  );
}
