import { Redirect, useLocalSearchParams } from "expo-router";
import { useMemo, useState, type ReactElement } from "react";
import { WithLoan } from "@/components/loans/WithLoan";
import { useBook } from "@/hooks/useBook";
import { actionsOn } from "@/lib/loans/actions";
import type { LoanState } from "@/shared/lending";
import { can } from "@/shared/permissions";
import type { LoanFile } from "@/shared/records";
import { LoanForm } from "./LoanForm";

function FormOnLoan({ kind, file, state }: { kind: "edit" | "renew"; file: LoanFile; state: LoanState }): ReactElement {
  const me = useBook((book) => book.me);
  // Decided once: if a payment syncs meanwhile, saving says so and what was typed stays.
  const [allowed] = useState(() => actionsOn(file, state, me).includes(kind));
  const purpose = useMemo(
    () =>
      kind === "renew" && state.closed
        ? { kind: "create" as const, clientId: file.loan.clientId }
        : { kind, file, balance: state.payoff },
    [kind, file, state],
  );
  return allowed ? <LoanForm purpose={purpose} /> : <Redirect href={`/loans/${file.loan.id}`} />;
}

export function NewLoanScreen(): ReactElement {
  const { clientId, renews, underWay } = useLocalSearchParams<{
    clientId?: string;
    renews?: string;
    underWay?: string;
  }>();
  const me = useBook((book) => book.me);
  if (renews) return <WithLoan id={renews}>{(loan) => <FormOnLoan kind="renew" {...loan} />}</WithLoan>;
  if (!can(me, "lend")) return <Redirect href="/simulator" />;
  return <LoanForm purpose={{ kind: "create", clientId, fromNotebook: Boolean(underWay) && can(me, "manage") }} />;
}

export function EditLoanScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithLoan id={id}>{(loan) => <FormOnLoan kind="edit" {...loan} />}</WithLoan>;
}

export function SimulatorScreen(): ReactElement {
  const lends = useBook((book) => can(book.me, "lend"));
  const [kind, setKind] = useState<"simulate" | "create">("simulate");
  return <LoanForm purpose={{ kind }} onLend={lends ? () => setKind("create") : undefined} />;
}
