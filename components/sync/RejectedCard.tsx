import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DeedRow } from "@/components/activity/DeedRow";
import { Button, Card, Pill, Text } from "@/components/ui";
import type { Deed } from "@/lib/activity/deeds";
import type { RejectedChange } from "@/lib/store/types";

interface Props {
  rejected: RejectedChange;
  deed: Deed;
  onRetry(): Promise<void>;
  onRemove(): void;
}

export function RejectedCard({ rejected: { reason, held }, deed, onRetry, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const actions = (
    <>
      {reason !== "dismissed" && (
        <Button small grow variant="secondary" icon="refresh" label={t("common.retry")} onPress={onRetry} />
      )}
      {!held && <Button small grow variant="ghost" label={t("common.remove")} onPress={onRemove} />}
    </>
  );
  return (
    <Card white edge={held ? "warning" : "danger"} actions={actions}>
      <DeedRow deed={deed}>
        <Text variant="strong" tone="danger">
          {t(`refusal.${reason}`)}
        </Text>
        {held && <Pill tone="warning" icon="hourglass-outline" label={t("sync.held")} />}
      </DeedRow>
    </Card>
  );
}
