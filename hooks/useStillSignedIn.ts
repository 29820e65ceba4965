import { useContext } from "react";
import { SessionContext } from "@/context/SessionContext";
import { useBookStore } from "./useBookStore";

/** For work that outlasts its screen: whoever holds the device after a sign-out must not be handed the result. */
export function useStillSignedIn(): () => boolean {
  const session = useContext(SessionContext);
  const store = useBookStore();
  return () => session?.getState().store === store;
}
