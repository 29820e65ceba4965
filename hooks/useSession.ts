import { useContext } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { SessionContext } from "@/context/SessionContext";
import type { SessionActions, SessionState } from "@/lib/session/types";

type Whole = SessionState & SessionActions;

export function useSession(): Whole;
export function useSession<Part>(select: (session: Whole) => Part): Part;
export function useSession(select: (session: Whole) => unknown = (session) => session): unknown {
  const session = useContext(SessionContext);
  if (!session) throw new Error("useSession needs a SessionProvider above it");
  return useStore(session, useShallow(select));
}
