import { useCallback } from "react";
import { showRefusedDate } from "@/lib/device/refusedDate";
import { offerUpgrade } from "@/lib/overlays";
import type { Picture } from "@/lib/store/types";
import type { Change, Draft } from "@/shared/changes";
import type { Id } from "@/shared/primitives";
import { RefusalError } from "@/shared/rules/refusal";
import { useAttempt } from "./useAttempt";
import { useBookStore } from "./useBookStore";

export interface Save {
  /** Undefined when nothing was saved, and `error` then says why. */
  save(drafts: Draft | readonly Draft[], pictures?: Readonly<Record<Id, Picture>>): Promise<Change[] | undefined>;
  saving: boolean;
  error: string | undefined;
  clearError(): void;
}

function offerUpgradeOnLimit(error: unknown): never {
  const reason = error instanceof RefusalError && error.reason;
  if (reason === "clientLimit" || reason === "loanLimit" || reason === "premiumOnly") offerUpgrade(reason);
  throw error;
}

export function useSave(): Save {
  const store = useBookStore();
  const { attempt, running, error, clearError } = useAttempt();
  const save = useCallback<Save["save"]>(
    async (drafts, pictures) => {
      // The form still holds the date from before, which is not the one on show.
      if (showRefusedDate()) return undefined;
      return attempt(() => store.save([drafts].flat(), pictures).catch(offerUpgradeOnLimit));
    },
    [attempt, store],
  );
  return { save, saving: running, error, clearError };
}
