import { offerUpgrade, type UpgradeReason } from "@/lib/overlays";
import { isPremium } from "@/shared/plan";
import { useBook } from "./useBook";
import { useBookStore } from "./useBookStore";

export function useUpgrade(): { premium: boolean; offer: (reason: UpgradeReason) => void } {
  const store = useBookStore();
  const premium = useBook((book) => isPremium(book.business, store.now()));
  return { premium, offer: offerUpgrade };
}
