import { router } from "expo-router";
import { useCallback, useMemo, useState } from "react";
import { useForm, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { loanDrafts } from "@/lib/loans/drafts";
import { LAST_TERMS, withConsequences, type FormErrors, type LoanFormValues } from "@/lib/loans/formValues";
import { startingValues, valuesForAnother, type Purpose } from "@/lib/loans/purpose";
import { readLoanForm, type ProposedLoan } from "@/lib/loans/readForm";
import { toast } from "@/lib/overlays";
import { useBook } from "./useBook";
import { useBookStore } from "./useBookStore";
import { useFormat } from "./useFormat";
import { useLeaveGuard } from "./useLeaveGuard";
import { useSave } from "./useSave";
import { useToday } from "./useToday";

type Name = keyof LoanFormValues;

export interface LoanForm {
  purpose: Purpose;
  values: LoanFormValues;
  /** A wrong value shows its error at once, and an empty field only once saving was tried. */
  errors: FormErrors;
  proposed?: ProposedLoan;
  saveError?: string;
  /** How many loans "save and add another" has saved. */
  savedCount: number;
  set(changes: Partial<LoanFormValues>): void;
  /** Props for a FormField. */
  text(name: Name): { control: Control<LoanFormValues>; name: Name; error?: string };
  /** Props for chips, a switch or a picker. */
  choice<Field extends Name>(
    name: Field,
  ): { value: LoanFormValues[Field]; onChange(value: LoanFormValues[Field]): void };
  submit(then: "open" | "another"): Promise<void>;
}

export function useLoanForm(purpose: Purpose): LoanForm {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const store = useBookStore();
  const { me, calendar } = useBook(({ me, calendar }) => ({ me, calendar }));
  const { save, error } = useSave();
  const [defaultValues] = useState(() => startingValues(purpose, store.book(), today, format));
  const { control, formState, reset, setFocus, setValue } = useForm<LoanFormValues>({ defaultValues });
  const values = useWatch({ control }) as LoanFormValues;
  const allowLeaving = useLeaveGuard(formState.isDirty && purpose.kind !== "simulate");
  // The id is fixed before saving, so that a second tap cannot make a second loan.
  const [attempt, setAttempt] = useState(() => ({ newId: store.newId(), tried: false, savedCount: 0 }));

  const { proposed, errors } = useMemo(
    () => readLoanForm(values, { purpose, me, calendar, today, t, format }),
    [values, purpose, me, calendar, today, t, format],
  );
  const wrong = Object.keys(errors) as Name[];
  const shown: FormErrors = {};
  for (const name of wrong) if (attempt.tried || String(values[name]) !== "") shown[name] = errors[name];

  const set = useCallback<LoanForm["set"]>(
    (changes) => {
      for (const [name, value] of Object.entries(withConsequences(changes))) {
        setValue(name as Name, value, { shouldDirty: true });
      }
    },
    [setValue],
  );

  function startAnother(): void {
    const name = store.book().clients.get(values.clientId)?.name ?? values.clientName;
    toast(t("loanForm.savedFor", { name }));
    reset(valuesForAnother(values), { keepFieldsRef: true });
    setAttempt({ newId: store.newId(), tried: false, savedCount: attempt.savedCount + 1 });
  }

  async function submit(then: "open" | "another"): Promise<void> {
    if (!proposed || wrong.length > 0) {
      setAttempt({ ...attempt, tried: true });
      return setFocus(wrong[0] === "clientId" ? "clientName" : wrong[0]);
    }
    const id = purpose.kind === "edit" ? purpose.file.loan.id : attempt.newId;
    if (!(await save(loanDrafts(id, values, proposed, purpose, store)))) return;
    // The loan is safe by now, and losing the last terms costs only some typing.
    store.setPreference(LAST_TERMS, { terms: proposed.terms, quote: values.quote }).catch(() => undefined);
    if (then === "another") return startAnother();
    allowLeaving();
    if (purpose.kind === "edit" && router.canGoBack()) router.back();
    else router.replace(`/loans/${id}`);
  }

  return {
    purpose,
    values,
    errors: shown,
    proposed,
    saveError: attempt.tried && wrong.length > 0 ? t("loanForm.fixErrors") : error,
    savedCount: attempt.savedCount,
    set,
    text: (name) => ({ control, name, error: shown[name] }),
    choice: (name) => ({ value: values[name], onChange: (value) => set({ [name]: value }) }),
    submit,
  };
}
