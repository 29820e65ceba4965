import type { ComponentType, ReactElement } from "react";
import { Controller, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { TextField, type TextFieldProps } from "./TextField";

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<TextFieldProps, "value" | "onChangeText"> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  input?: ComponentType<TextFieldProps>;
}

/** Binds a text, money or phone field to a form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  input: Input = TextField,
  ...props
}: FormFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Input
          {...props}
          ref={field.ref}
          value={field.value ?? ""}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message ?? props.error}
        />
      )}
    />
  );
}
