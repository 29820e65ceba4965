import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, ErrorNotice, Screen } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useSave } from "@/hooks/useSave";
import { can } from "@/shared/permissions";

/** The menu hides the cash screens from a business that does not track cash, but a link can still lead here. */
export function CashGate({ title, children }: { title: string; children: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { save, error } = useSave();
  const { tracksCash, isOwner } = useBook((book) => ({
    tracksCash: book.business.tracksCash,
    isOwner: can(book.me, "manage"),
  }));
  if (tracksCash) return children;

  const turnOn = () => save({ name: "business.edit", body: { patch: { tracksCash: true } } });
  return (
    <Screen title={title}>
      <EmptyState
        icon="wallet-outline"
        title={t("cash.off.title")}
        message={t("cash.off.message")}
        action={isOwner ? { label: t("cash.off.turnOn"), onPress: turnOn } : undefined}
      />
      <ErrorNotice message={error} />
    </Screen>
  );
}
