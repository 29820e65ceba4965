import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useState } from "react";
import { useForm, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { clientFormSchema, clientPatch, formValuesOf } from "@/lib/clients/form";
import { nextRouteOrder } from "@/lib/route";
import { seesArea } from "@/shared/permissions";
import type { Id } from "@/shared/primitives";
import type { Client, ClientDetails } from "@/shared/records";
import { useBook } from "./useBook";
import { useBookStore } from "./useBookStore";
import { useGoBack } from "./useGoBack";
import { useLeaveGuard } from "./useLeaveGuard";
import { useSave } from "./useSave";

interface ClientFormState {
  clientId: Id;
  control: Control<ClientDetails>;
  submit(): Promise<void>;
  error?: string;
}

export function useClientForm(client: Client | undefined, suggestedAreaId?: Id): ClientFormState {
  const { t } = useTranslation();
  const store = useBookStore();
  const { me, areas } = useBook(({ me, areas }) => ({ me, areas }));
  const { save, error } = useSave();

  const [clientId] = useState(() => client?.id ?? store.newId());
  const [opened] = useState(() => {
    const area = areas.length === 1 ? areas[0] : areas.find(({ id }) => id === suggestedAreaId);
    return formValuesOf(client ?? { areaId: area?.id });
  });
  const schema = clientFormSchema.refine(({ areaId }) => seesArea(me, areaId), {
    path: ["areaId"],
    error: t("clients.form.chooseYourArea"),
  });
  const { control, handleSubmit, formState } = useForm({ resolver: zodResolver(schema), defaultValues: opened });
  const allowLeaving = useLeaveGuard(formState.isDirty);
  const goBack = useGoBack(`/clients/${clientId}`);

  async function create(details: ClientDetails): Promise<void> {
    const routeOrder = nextRouteOrder(store.book().clients.values());
    if (!(await save({ name: "client.create", body: { ...details, id: clientId, routeOrder } }))) return;
    allowLeaving();
    router.replace(`/clients/${clientId}`);
  }

  async function edit(details: ClientDetails): Promise<void> {
    const patch = clientPatch(opened, details);
    if (Object.keys(patch).length > 0 && !(await save({ name: "client.edit", body: { id: clientId, patch } }))) return;
    allowLeaving();
    goBack();
  }

  return { clientId, control, submit: () => handleSubmit(client ? edit : create)(), error };
}
