import { router } from "expo-router";
import { FREE_CLIENT_LIMIT } from "@/shared/plan";
import type { Id } from "@/shared/primitives";
import { useBookStore } from "./useBookStore";
import { useUpgrade } from "./useUpgrade";

/** Opens the form, or on a full free plan the upgrade sheet, before anything is typed in vain. */
export function useAddClient(areaId?: Id): () => void {
  const store = useBookStore();
  const { premium, offer } = useUpgrade();
  return () => {
    if (!premium && store.book().clients.size >= FREE_CLIENT_LIMIT) offer("clientLimit");
    else router.push({ pathname: "/clients/new", params: { areaId } });
  };
}
