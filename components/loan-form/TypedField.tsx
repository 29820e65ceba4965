import { memo } from "react";
import { FormField } from "@/components/ui";
import type { LoanFormValues } from "@/lib/loans/formValues";

/** The whole form is read again after each key, but only the field that was typed in is drawn again. */
export const TypedField = memo(FormField<LoanFormValues, LoanFormValues>);
