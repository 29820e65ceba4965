import { Fragment, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Divider, Section, Text } from "@/components/ui";
import { useAuditTrail, type TrailSubject } from "@/hooks/useAuditTrail";
import { DeedRow } from "./DeedRow";

const FIRST_SHOWN = 5;
const THEN_SHOWN = 20;

export function AuditTrail(subject: TrailSubject): ReactElement {
  const { t } = useTranslation();
  const { deeds, unsentIds, log } = useAuditTrail(subject);
  const [shown, setShown] = useState(FIRST_SHOWN);

  async function showMore(): Promise<void> {
    setShown(shown + THEN_SHOWN);
    if (log.hasMore && shown + THEN_SHOWN > deeds.length) await log.loadMore();
  }

  return (
    <Section title={t("activity.trail")} icon="time-outline">
      {deeds.slice(0, shown).map((deed, index) => (
        <Fragment key={deed.id}>
          {index > 0 && <Divider />}
          <DeedRow deed={deed} pending={unsentIds.has(deed.id)} hideSubject />
        </Fragment>
      ))}
      {(deeds.length > shown || log.hasMore) && (
        <Button label={t("common.showMore")} variant="ghost" small onPress={showMore} />
      )}
      {log.error ? <Text variant="small">{t("activity.partial")}</Text> : null}
    </Section>
  );
}
