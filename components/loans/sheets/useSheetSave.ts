import { useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "@/components/ui";
import { useBookStore } from "@/hooks/useBookStore";
import { useSave } from "@/hooks/useSave";
import type { Draft } from "@/shared/changes";

/** Saves a sheet's one change, never twice, and closes the sheet. */
export function useSheetSave(onSaved: () => void): { confirm(draft: Draft): Promise<void>; error?: string } {
  const { t } = useTranslation();
  const store = useBookStore();
  const { save, error } = useSave();
  const [id] = useState(() => store.newId());

  async function confirm(draft: Draft): Promise<void> {
    if (!(await save({ ...draft, id }))) return;
    toast(draft.name === "loan.delete" ? t("loans.sheet.deleted") : t("common.saved"));
    onSaved();
  }

  return { confirm, error };
}
