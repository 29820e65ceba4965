import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, ErrorNotice, ListRow, Notice, Sheet, Text } from "@/components/ui";
import { useBilling } from "@/hooks/useBilling";
import { useBook } from "@/hooks/useBook";
import { useRemoteConfig } from "@/hooks/useRemoteConfig";
import type { UpgradeReason } from "@/lib/overlays";
import { can } from "@/shared/permissions";
import { FREE_CLIENT_LIMIT, FREE_LOAN_LIMIT } from "@/shared/plan";

const BENEFITS = [
  { name: "unlimited", icon: "infinite-outline" },
  { name: "csv", icon: "grid-outline" },
  { name: "receipts", icon: "receipt-outline" },
  { name: "noAds", icon: "eye-off-outline" },
] as const;

export function UpgradeSheet({ reason, onClose }: { reason: UpgradeReason; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible onClose={onClose} title={t("plan.upgrade")} footer={<WayToPremium onUpgraded={onClose} />}>
      <Text>{t(`plan.reason.${reason}`, { clients: FREE_CLIENT_LIMIT, loans: FREE_LOAN_LIMIT })}</Text>
      <Card white>
        {BENEFITS.map(({ name, icon }) => (
          <ListRow key={name} icon={icon} tone="success" title={t(`plan.benefit.${name}`)} />
        ))}
      </Card>
      <Text variant="small">{t("plan.neverLimited")}</Text>
    </Sheet>
  );
}

function WayToPremium({ onUpgraded }: { onUpgraded: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOwner = useBook((book) => can(book.me, "manage"));
  const { premiumContact } = useRemoteConfig();
  const billing = useBilling(onUpgraded);

  if (!isOwner) return <Notice message={t("plan.askOwner")} />;
  if (!billing)
    return (
      <Notice
        icon="chatbubble-ellipses"
        message={premiumContact ? t("plan.contact", { contact: premiumContact }) : t("plan.contactOperator")}
      />
    );
  return (
    <>
      <ErrorNotice message={billing.error} />
      {billing.price ? (
        <Text variant="strong" align="center">
          {t("plan.price", { price: billing.price })}
        </Text>
      ) : null}
      <Button icon="star" label={t("plan.buy")} onPress={billing.purchase} />
      <Button small variant="ghost" label={t("plan.restore")} onPress={billing.restore} />
    </>
  );
}
