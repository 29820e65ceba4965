import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement, ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button, ErrorNotice, FormField, MoneyField, Sheet, toast } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import { useSave } from "@/hooks/useSave";
import type { Draft } from "@/shared/changes";
import { reasonSchema, type Cents } from "@/shared/primitives";

interface Props {
  title: string;
  subtitle?: string;
  label: string;
  /** The change's own rule for this amount. */
  rule: z.ZodType<Cents, Cents>;
  initial?: Cents;
  withNote?: boolean;
  submitLabel: string;
  draftsOf(amount: Cents, note: string | undefined): Draft[];
  onClose(): void;
  /** Goes under the amount, and is given what has been typed so far. */
  children(amount: Cents | undefined): ReactNode;
}

/** Asks for one amount and saves what it makes. Mount it to open it. */
export function AmountSheet(props: Props): ReactElement {
  const { title, subtitle, label, rule, initial, withNote, submitLabel, draftsOf, onClose, children } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { save, error } = useSave();
  const unreadable = t("invalid.amount", { example: format.amount(1250_75) });
  const schema = z.object({
    amount: z.string().min(1).transform(format.readAmount).pipe(z.number(unreadable)).pipe(rule),
    note: z
      .string()
      .transform((note) => note.trim() || undefined)
      .pipe(reasonSchema.optional()),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { amount: initial === undefined ? "" : format.typed(initial), note: "" },
  });
  const typed = useWatch({ control, name: "amount" });

  const submit = handleSubmit(async ({ amount, note }) => {
    if (!(await save(draftsOf(amount, note)))) return;
    toast(t("common.saved"));
    onClose();
  });

  return (
    <Sheet
      visible
      title={title}
      subtitle={subtitle}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={submitLabel} onPress={submit} />}
    >
      <FormField control={control} name="amount" input={MoneyField} label={label} />
      {children(format.readAmount(typed))}
      {withNote && <FormField control={control} name="note" label={t("cash.add.note")} optional />}
      <ErrorNotice message={error} />
    </Sheet>
  );
}
