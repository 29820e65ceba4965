import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  Button,
  Column,
  Columns,
  ErrorNotice,
  FormField,
  MultiChips,
  Notice,
  Screen,
  Text,
  toast,
} from "@/components/ui";
import { space } from "@/constants/theme";
import { useDocumentContext } from "@/hooks/useDocumentContext";
import { useGoBack } from "@/hooks/useGoBack";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useSave } from "@/hooks/useSave";
import { useUpgrade } from "@/hooks/useUpgrade";
import { exampleReceipt } from "@/lib/documents/exampleSlips";
import { RECEIPT_FIELDS, receiptTemplateSchema, type ReceiptField, type ReceiptTemplate } from "@/shared/records";
import { SlipPaper } from "./SlipPaper";

const allBut = (fields: ReceiptField[]): ReceiptField[] => RECEIPT_FIELDS.filter((field) => !fields.includes(field));

export function TemplateScreen(): ReactElement {
  const { t } = useTranslation();
  const context = useDocumentContext();
  const { premium, offer } = useUpgrade();
  const { save, error } = useSave();
  const goBack = useGoBack("/settings");
  const { control, handleSubmit, formState } = useForm<ReceiptTemplate>({
    resolver: zodResolver(receiptTemplateSchema),
    defaultValues: context.business.receiptTemplate,
  });
  const [header, footer] = useWatch({ control, name: ["header", "footer"] });
  const { value: hiddenFields, onChange: setHiddenFields } = useController({ control, name: "hiddenFields" }).field;
  const allowLeaving = useLeaveGuard(formState.isDirty);

  const submit = handleSubmit(async (receiptTemplate) => {
    if (!premium) return offer("receiptTemplate");
    if (!(await save({ name: "business.edit", body: { patch: { receiptTemplate } } }))) return;
    toast(t("common.saved"));
    allowLeaving();
    goBack();
  });

  const saveBar = (
    <Column gap={space.sm}>
      <ErrorNotice message={error} />
      <Button label={t("common.save")} onPress={() => submit()} />
    </Column>
  );
  return (
    <Screen title={t("documents.template.title")} back="/settings" footer={saveBar}>
      {!premium && (
        <Notice
          icon="star-outline"
          message={t("documents.template.premium")}
          action={{ label: t("documents.template.seePremium"), onPress: () => offer("receiptTemplate") }}
        />
      )}
      <Columns>
        <Column gap={space.lg}>
          <FormField
            control={control}
            name="header"
            label={t("documents.template.header")}
            hint={t("documents.template.headerHint")}
            multiline
            optional
          />
          <FormField
            control={control}
            name="footer"
            label={t("documents.template.footer")}
            hint={t("documents.template.footerHint")}
            multiline
            optional
          />
          <MultiChips
            label={t("documents.template.show")}
            options={RECEIPT_FIELDS.map((value) => ({ value, label: t(`documents.template.fields.${value}`) }))}
            values={allBut(hiddenFields)}
            onChange={(shown) => setHiddenFields(allBut(shown))}
          />
        </Column>
        <Column gap={space.sm}>
          <Text variant="label" align="center">
            {t("documents.template.preview")}
          </Text>
          <SlipPaper slip={exampleReceipt(context, { header, footer, hiddenFields })} />
        </Column>
      </Columns>
    </Screen>
  );
}
