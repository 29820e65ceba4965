import { useDeferredValue, useMemo, type ReactElement } from "react";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, ErrorNotice, FormField, Notice, PhoneField, Screen } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useClientForm } from "@/hooks/useClientForm";
import { findRepeats } from "@/lib/search";
import type { Id } from "@/shared/primitives";
import type { Client, ClientDetails } from "@/shared/records";
import { AssignmentFields } from "./AssignmentFields";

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
      <RepeatWarning control={control} field="idNumber" clientId={clientId} />
      <FormField control={control} name="phone" input={PhoneField} label={t("terms.phone")} optional />
      <RepeatWarning control={control} field="phone" clientId={clientId} />
      <FormField control={control} name="addressText" label={t("clients.address")} autoComplete="off" optional />
      <AssignmentFields control={control} />
      <FormField control={control} name="notes" label={t("terms.notes")} multiline optional />
    </Screen>
  );
}

interface RepeatWarningProps {
  control: Control<ClientDetails>;
  field: "idNumber" | "phone";
  clientId: Id;
}

function RepeatWarning({ control, field, clientId }: RepeatWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const clients = useBook((book) => book.clients);
  const entered = useDeferredValue(useWatch({ control, name: field }));
  const name = useMemo(
    () => findRepeats(clients.values(), { id: clientId, [field]: entered })[field]?.name,
    [clients, clientId, field, entered],
  );

  if (!name) return null;
  const message = field === "phone" ? t("clients.form.samePhone", { name }) : t("clients.form.sameId", { name });
  return <Notice tone="warning" message={message} />;
}
