import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Field, type Option } from "@/components/ui";
import type { FieldProps } from "@/components/ui/Field";
import type { LoanForm } from "@/hooks/useLoanForm";
import type { Translate } from "@/lib/i18n";
import { FEE_KINDS, PAID_AS, QUOTES } from "@/lib/loans/formValues";
import { FREQUENCIES, METHODS, RATE_PERIODS } from "@/shared/lending";
import { Segments } from "./Segments";

type Options = (t: Translate) => Option<string>[];

const ratePeriods: Options = (t) => RATE_PERIODS.map((value) => ({ value, label: t(`loans.ratePeriod.${value}`) }));

const OPTIONS = {
  quote: (t) => QUOTES.map((value) => ({ value, label: t(`loanForm.quote.${value}`) })),
  ratePeriod: ratePeriods,
  method: (t) => METHODS.map((value) => ({ value, label: t(`loans.method.${value}`) })),
  frequency: (t) => FREQUENCIES.map((value) => ({ value, label: t(`loans.frequency.${value}`) })),
  paidAs: (t) => PAID_AS.map((value) => ({ value, label: t(`loanForm.paid.as.${value}`) })),
  feeKind: (t) => FEE_KINDS.map((value) => ({ value, label: t(`loanForm.late.fee.${value}`) })),
  lateRatePeriod: ratePeriods,
} satisfies Record<string, Options>;

interface ChoiceFieldProps extends FieldProps, Pick<LoanForm, "set"> {
  name: keyof typeof OPTIONS;
  value: string;
}

/** Its props stay the same while another field is typed in, so a key does not draw it again. */
export const ChoiceField = memo(function ChoiceField({ name, value, set, ...field }: ChoiceFieldProps) {
  const { t } = useTranslation();
  return (
    <Field {...field}>
      <Segments
        label={field.label}
        options={OPTIONS[name](t)}
        value={value}
        onChange={(chosen) => set({ [name]: chosen })}
      />
    </Field>
  );
});
