import type { Translate } from "@/lib/i18n";
import { unreadableAmount } from "@/lib/i18n/unreadableAmount";
import { LAST_DAY } from "@/shared/days";
import type { Format } from "@/shared/format";
import { MAX_INSTALMENTS, MAX_RATE_PCT, percentSchema, type TermsProblem } from "@/shared/lending";
import { amountSchema, MAX_CENTS, type Cents } from "@/shared/primitives";
import type { FormErrors, LoanFormValues } from "./formValues";

type Field = keyof LoanFormValues;

/** Reads typed fields. One that cannot be read gives undefined, and its error is noted. */
export interface FieldReader {
  errors: FormErrors;
  fail(field: Field, message: string): undefined;
  breaks(field: Field, problem: TermsProblem): undefined;
  required(field: Field): string;
  amount(field: Field): Cents | undefined;
  percent(field: Field): string | undefined;
  whole(field: Field, least: number, most: number): number | undefined;
}

export function fieldReader(values: LoanFormValues, t: Translate, format: Format): FieldReader {
  const errors: FormErrors = {};
  const textOf = (field: Field): string => String(values[field]).trim();

  function fail(field: Field, message: string): undefined {
    errors[field] ??= message;
  }

  function breaks(field: Field, problem: TermsProblem): undefined {
    const limits = {
      money: format.money(MAX_CENTS),
      instalments: format.number(MAX_INSTALMENTS),
      percent: format.percent(MAX_RATE_PCT),
      day: format.day(LAST_DAY),
    };
    fail(field, t(`loanForm.problem.${problem}`, limits));
  }

  function required(field: Field): string {
    if (textOf(field) === "") fail(field, t("invalid.required"));
    return textOf(field);
  }

  return {
    errors,
    fail,
    breaks,
    required,
    amount(field) {
      const cents = format.readAmount(required(field));
      if (cents === undefined) return fail(field, unreadableAmount(t, format));
      return amountSchema.safeParse(cents).data ?? breaks(field, "principal");
    },
    percent: (field) => percentSchema.safeParse(format.readRate(required(field))).data ?? breaks(field, "rate"),
    whole(field, least, most) {
      const number = /^\d+$/.test(required(field)) ? Number(textOf(field)) : NaN;
      if (number >= least && number <= most) return number;
      return fail(field, t("loanForm.error.whole", { least, most: format.number(most) }));
    },
  };
}
