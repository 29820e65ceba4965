import { useDeferredValue, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RepeatWarning } from "@/components/clients/RepeatWarning";
import { Avatar, Column, ErrorNotice, FoldOut, IconButton, ListRow, PhoneField, Select } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import type { LoanForm } from "@/hooks/useLoanForm";
import { searchClients } from "@/lib/search";
import { seesArea } from "@/shared/permissions";
import type { Client } from "@/shared/records";
import { TypedField } from "./TypedField";

const MATCHES_SHOWN = 4;

const particularsOf = (client: Client): string => [client.idNumber, client.phone].filter(Boolean).join(" · ");

function ClientSearch({ form }: { form: LoanForm }): ReactElement {
  const { t } = useTranslation();
  const clients = useBook((book) => book.clients);
  const name = useDeferredValue(form.values.clientName.trim());
  const matches = useMemo(() => (name ? searchClients(clients.values(), name) : []), [clients, name]);
  return (
    <Column>
      <TypedField
        {...form.text("clientName")}
        error={form.errors.clientId}
        label={t("terms.client")}
        placeholder={t("loanForm.client.placeholder")}
        icon="search"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
      />
      {matches.slice(0, MATCHES_SHOWN).map((client) => (
        <ListRow
          key={client.id}
          leading={<Avatar name={client.name} />}
          title={client.name}
          subtitle={particularsOf(client)}
          onPress={() => form.set({ clientId: client.id })}
        />
      ))}
      {/\D/.test(name) && (
        <ListRow
          icon="person-add-outline"
          title={t("loanForm.client.add", { name })}
          onPress={() => form.set({ isNewClient: true })}
        />
      )}
    </Column>
  );
}

function NewClientFields({ form }: { form: LoanForm }): ReactElement {
  const { t } = useTranslation();
  const { me, areas } = useBook(({ me, areas }) => ({ me, areas }));
  const options = [{ id: "", name: t("terms.noArea") }, ...areas]
    .filter(({ id }) => seesArea(me, id || undefined))
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <ErrorNotice message={form.errors.clientId} />
      <TypedField {...form.text("phone")} input={PhoneField} label={t("terms.phone")} optional />
      <RepeatWarning field="phone" typed={form.values.phone} />
      {areas.length > 0 && <Select {...form.choice("areaId")} label={t("terms.area")} options={options} />}
      <FoldOut title={t("loanForm.client.more")} forceOpen={Boolean(form.errors.idNumber ?? form.errors.addressText)}>
        <TypedField
          {...form.text("idNumber")}
          label={t("clients.idNumber")}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          optional
        />
        <RepeatWarning field="idNumber" typed={form.values.idNumber} />
        <TypedField {...form.text("addressText")} label={t("clients.address")} autoComplete="off" optional />
      </FoldOut>
    </>
  );
}

/** Finds the client, or registers a new one along with the loan. */
export function ClientPicker({ form }: { form: LoanForm }): ReactElement {
  const { t } = useTranslation();
  const { clientId, clientName, isNewClient } = form.values;
  const client = useBook((book) => book.clients.get(clientId));
  if (!clientId && !isNewClient) return <ClientSearch form={form} />;

  const name = client?.name ?? clientName;
  const change = (): void => form.set({ clientId: "", isNewClient: false });
  return (
    <>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={isNewClient ? t("loanForm.client.isNew") : client && particularsOf(client)}
        trailing={
          form.purpose.kind === "create" && (
            <IconButton variant="ghost" icon="close" label={t("loanForm.client.change")} onPress={change} />
          )
        }
      />
      {isNewClient && <NewClientFields form={form} />}
    </>
  );
}
