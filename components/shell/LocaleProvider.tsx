import { useLayoutEffect, useMemo, type ReactElement, type ReactNode } from "react";
import { Platform } from "react-native";
import { z } from "zod";
import { FormatContext } from "@/context/FormatContext";
import { useLanguage, useOwnLanguage } from "@/hooks/useLanguage";
import { useOpenBook } from "@/hooks/useOpenBook";
import { deviceLocale } from "@/lib/device/locale";
import { i18n } from "@/lib/i18n";
import { issueText } from "@/lib/i18n/issueText";
import { createFormat } from "@/shared/format";

void i18n.changeLanguage(deviceLocale().language);
z.config({ customError: (issue) => issueText(issue, i18n.t) });

/** The user's own language comes first, then the business's, and before sign-in the device's. */
export function LocaleProvider({ children }: { children: ReactNode }): ReactElement {
  const business = useOpenBook("business");
  const shown = useLanguage();
  const language = useOwnLanguage() ?? business?.language ?? shown;

  useLayoutEffect(() => {
    if (language !== i18n.language) void i18n.changeLanguage(language);
    if (Platform.OS === "web") document.documentElement.lang = language;
  }, [language]);

  const format = useMemo(() => business && createFormat({ ...business, language }), [business, language]);
  return <FormatContext value={format}>{children}</FormatContext>;
}
