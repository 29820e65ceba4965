import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { createContext, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { AppState } from "react-native";
import type { Session } from "@/lib/session/types";

export const SessionContext = createContext<Session | undefined>(undefined);

// With no signal a call must fail, so that its screen can say so, rather than pause until the signal is back.
const failAtOnce = { networkMode: "always", retry: false } as const;

export function SessionProvider({ session, children }: { session: Session; children: ReactNode }): ReactElement {
  const [queries] = useState(() => new QueryClient({ defaultOptions: { queries: failAtOnce, mutations: failAtOnce } }));

  useEffect(() => {
    void session.getState().start();
    const returning = AppState.addEventListener("change", (state) => {
      if (state === "active") session.getState().wake();
    });
    const unsubscribe = session.subscribe((state, before) => {
      if (state.businessId !== before.businessId || state.me?.user.id !== before.me?.user.id) queries.removeQueries();
    });
    return () => {
      returning.remove();
      unsubscribe();
    };
  }, [session, queries]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
