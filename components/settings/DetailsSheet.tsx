import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { LogoPicker } from "@/components/media/LogoPicker";
import { Button, ErrorNotice, FormField, Sheet, toast } from "@/components/ui";
import { useBookStore } from "@/hooks/useBookStore";
import { useSave } from "@/hooks/useSave";
import type { Picture } from "@/lib/store/types";
import { settingsSchema, type Business } from "@/shared/records/business";
import { CurrencyField } from "./CurrencyField";

const detailsSchema = settingsSchema.pick({ name: true, currencySymbol: true });

export function DetailsSheet({ business, onClose }: { business: Business; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const store = useBookStore();
  const { save, error } = useSave();
  // Undefined keeps the stored logo, and null removes it.
  const [logo, setLogo] = useState<Picture | null>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { name: business.name, currencySymbol: business.currencySymbol },
  });
  const { isDirty, dirtyFields } = formState;
  const dirty = isDirty || logo !== undefined;

  const submit = handleSubmit(async ({ name, currencySymbol }) => {
    if (!dirty) return onClose();
    const logoKey = store.newId();
    const patch = {
      ...(dirtyFields.name && { name }),
      ...(dirtyFields.currencySymbol && { currencySymbol }),
      ...(logo !== undefined && { logoKey: logo && logoKey }),
    };
    if (!(await save({ name: "business.edit", body: { patch } }, logo ? { [logoKey]: logo } : undefined))) return;
    toast(t("common.saved"));
    onClose();
  });

  const footer = (
    <>
      <ErrorNotice message={error} />
      <Button label={t("common.save")} onPress={submit} />
    </>
  );

  return (
    <Sheet visible onClose={onClose} dirty={dirty} title={t("settings.details")} footer={footer}>
      <FormField control={control} name="name" label={t("settings.businessName")} autoCapitalize="words" />
      <FormField control={control} name="currencySymbol" input={CurrencyField} label={t("settings.currency")} />
      <LogoPicker mediaKey={business.logoKey} picture={logo} onChange={setLogo} />
    </Sheet>
  );
}
