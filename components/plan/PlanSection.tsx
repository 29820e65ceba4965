import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Column, ErrorNotice, InfoRow, Pill, ProgressBar, Section, Text } from "@/components/ui";
import { useBilling } from "@/hooks/useBilling";
import { useBook } from "@/hooks/useBook";
import { useFormat } from "@/hooks/useFormat";
import { useUpgrade } from "@/hooks/useUpgrade";
import { dayOf } from "@/shared/days";
import { can } from "@/shared/permissions";
import { FREE_CLIENT_LIMIT, FREE_LOAN_LIMIT } from "@/shared/plan";

export function PlanSection(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { premium, offer } = useUpgrade();
  const { me, business } = useBook(({ me, business }) => ({ me, business }));
  const billing = useBilling();
  const day = business.premiumUntil && format.day(dayOf(business.premiumUntil, business.timeZone));
  const plan = premium ? (
    <Pill tone="success" icon="star" label={t("plan.premium")} />
  ) : (
    <Pill label={t("plan.free")} />
  );

  return (
    <Section title={t("plan.title")} icon="star-outline" action={plan}>
      {premium ? (
        <Text>{day ? t("plan.activeUntil", { day }) : t("plan.active")}</Text>
      ) : (
        <>
          {day ? <Text>{t("plan.lapsed", { day })}</Text> : null}
          {can(me, "readAll") && <FreeUsage />}
          {can(me, "manage") ? (
            <Button label={t("plan.upgrade")} onPress={() => offer("premiumOnly")} />
          ) : (
            <Text tone="muted">{t("plan.askOwner")}</Text>
          )}
        </>
      )}
      <ErrorNotice message={billing?.error} />
      {billing && can(me, "manage") && (
        <Button small variant="secondary" label={t("plan.restore")} onPress={billing.restore} />
      )}
    </Section>
  );
}

function FreeUsage(): ReactElement {
  const { t } = useTranslation();
  const { clients, loans } = useBook(({ clients, loans }) => ({ clients, loans }));
  const meters = [
    { label: t("plan.clients"), used: clients.size, limit: FREE_CLIENT_LIMIT },
    { label: t("plan.loans"), used: [...loans.values()].filter((loan) => !loan.closed).length, limit: FREE_LOAN_LIMIT },
  ];
  return (
    <>
      {meters.map(({ label, used, limit }) => (
        <Column key={label} gap={6}>
          <InfoRow label={label} value={t("plan.used", { used, limit })} />
          <ProgressBar label={label} value={used / limit} tone={used >= limit ? "warning" : "ink"} />
        </Column>
      ))}
    </>
  );
}
