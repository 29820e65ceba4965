import { useTranslation } from "react-i18next";
import { errorText } from "@/lib/i18n/errorText";
import { toast } from "@/lib/overlays";
import type { Language } from "@/shared/primitives";
import type { Settings } from "@/shared/records";
import { useBookStore } from "./useBookStore";
import { LANGUAGE_PREFERENCE } from "./useLanguage";

interface SettingsActions {
  change(patch: Partial<Settings>): void;
  /** Null follows the business's. */
  setOwnLanguage(language: Language | null): void;
}

/** For controls that save as they are touched. A refused one springs back, and a toast says why. */
export function useSettings(): SettingsActions {
  const { t } = useTranslation();
  const store = useBookStore();
  const report = (error: unknown): void => toast(errorText(error, t), "danger");

  async function change(patch: Partial<Settings>): Promise<void> {
    await store.save([{ name: "business.edit", body: { patch } }]);
    // Whoever changes the business's language expects to see it.
    if (patch.language) await store.setPreference(LANGUAGE_PREFERENCE, null);
  }

  return {
    change: (patch) => void change(patch).catch(report),
    setOwnLanguage: (language) => void store.setPreference(LANGUAGE_PREFERENCE, language).catch(report),
  };
}
