import { useDeferredValue, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { findRepeats, type Repeats } from "@/lib/search";
import type { Id } from "@/shared/primitives";

interface RepeatWarningProps {
  field: keyof Repeats;
  typed: string | undefined;
  /** The client being edited, who is no repeat of themselves. */
  clientId?: Id;
}

export function RepeatWarning({ field, typed, clientId }: RepeatWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const clients = useBook((book) => book.clients);
  const entered = useDeferredValue(typed);
  const name = useMemo(
    () => findRepeats(clients.values(), { id: clientId, [field]: entered })[field]?.name,
    [clients, clientId, field, entered],
  );

  if (!name) return null;
  const message = field === "phone" ? t("clients.form.samePhone", { name }) : t("clients.form.sameId", { name });
  return <Notice tone="warning" message={message} />;
}
