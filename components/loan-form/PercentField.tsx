import type { ReactElement } from "react";
import { TextField, type TextFieldProps } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";

/** Shows below it the rate as it was understood. */
export function PercentField(props: TextFieldProps): ReactElement {
  const format = useFormat();
  const rate = format.readRate(props.value);
  return (
    <TextField inputMode="decimal" autoComplete="off" suffix="%" hint={rate && format.percent(rate, 4)} {...props} />
  );
}
