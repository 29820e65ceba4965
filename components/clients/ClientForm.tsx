import type { ReactElement } from "react";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, ErrorNotice, FormField, PhoneField, Screen } from "@/components/ui";
import { useClientForm } from "@/hooks/useClientForm";
import type { Repeats } from "@/lib/search";
import type { Id } from "@/shared/primitives";
import type { Client, ClientDetails } from "@/shared/records";
import { AssignmentFields } from "./AssignmentFields";
import { RepeatWarning } from "./RepeatWarning";

interface ClientFormProps {
  /** Absent for a new one. */
  client?: Client;
  suggestedAreaId?: Id;
}

export function ClientForm({ client, suggestedAreaId }: ClientFormProps): ReactElement {
  const { t } = useTranslation();
  const { clientId, control, submit, error } = useClientForm(client, suggestedAreaId);

  return (
    <Screen
      title={client ? t("clients.form.editTitle") : t("clients.form.newTitle")}
      back="/clients"
      narrow
      footer={
        <>
          <ErrorNotice message={error} />
          <Button label={t("clients.form.save")} onPress={submit} />
        </>
      }
    >
      <FormField
        control={control}
        name="name"
        label={t("terms.name")}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={!client}
      />
      <FormField
        control={control}
        name="idNumber"
        label={t("clients.idNumber")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        optional
      />
      <RepeatOfField control={control} field="idNumber" clientId={clientId} />
      <FormField control={control} name="phone" input={PhoneField} label={t("terms.phone")} optional />
      <RepeatOfField control={control} field="phone" clientId={clientId} />
      <FormField control={control} name="addressText" label={t("clients.address")} autoComplete="off" optional />
      <AssignmentFields control={control} />
      <FormField control={control} name="notes" label={t("terms.notes")} multiline optional />
    </Screen>
  );
}

interface RepeatOfFieldProps {
  control: Control<ClientDetails>;
  field: keyof Repeats;
  clientId: Id;
}

function RepeatOfField({ control, ...warning }: RepeatOfFieldProps): ReactElement {
  return <RepeatWarning {...warning} typed={useWatch({ control, name: warning.field })} />;
}
