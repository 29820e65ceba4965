import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DeedRow } from "@/components/activity/DeedRow";
import { Button, Card, Column, ConfirmSheet, List, Notice, Row, Screen, Text, toast } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useBookStore } from "@/hooks/useBookStore";
import { useChangeTeller } from "@/hooks/useChangeTeller";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { errorText } from "@/lib/i18n/errorText";
import type { RejectedChange } from "@/lib/store/types";
import type { Change } from "@/shared/changes";
import type { Id } from "@/shared/primitives";
import { RejectedCard } from "./RejectedCard";
import { SyncStateCard } from "./SyncStateCard";

type Item = "rejected" | "waiting" | RejectedChange | { change: Change };

const idsOf = (rejected: readonly RejectedChange[]): Id[] => rejected.map(({ change }) => change.id);

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const store = useBookStore();
  const tell = useChangeTeller();
  const { syncNow } = useSyncStatus();
  const { me, unsent, unsentPictures, rejected } = useBook(({ me, unsent, unsentPictures, rejected }) => ({
    me,
    unsent,
    unsentPictures,
    rejected,
  }));
  const [forgetting, setForgetting] = useState<Id[]>([]);

  const items = useMemo<Item[]>(
    () => [
      ...(rejected.length > 0 ? ["rejected" as const, ...rejected] : []),
      ...(unsent.length > 0 ? ["waiting" as const, ...unsent.map((change) => ({ change })).reverse()] : []),
    ],
    [rejected, unsent],
  );
  const showFailure = (error: unknown): void => toast(errorText(error, t), "danger");
  const retry = (ids: Id[]): Promise<void> => store.retryRejected(ids).catch(showFailure);
  // A held change still counts in its author's cash, so it stays in sight until the Owner decides.
  const forgettable = rejected.filter(({ held }) => !held);

  function renderItem(item: Item): ReactElement {
    if (item === "waiting") return <Text variant="label">{`${t("sync.waiting")} · ${unsent.length}`}</Text>;
    if (item === "rejected") {
      return (
        <Column>
          <Text variant="label">{`${t("sync.rejected")} · ${rejected.length}`}</Text>
          {rejected.length > 1 && (
            <Row wrap>
              <Button small variant="secondary" label={t("sync.retryAll")} onPress={() => retry(idsOf(rejected))} />
              {forgettable.length > 1 && (
                <Button
                  small
                  variant="ghost"
                  label={t("sync.forgetAll")}
                  onPress={() => setForgetting(idsOf(forgettable))}
                />
              )}
            </Row>
          )}
        </Column>
      );
    }
    const deed = tell(item.change, me.id);
    if (!("reason" in item)) {
      return (
        <Card white>
          <DeedRow deed={deed} />
        </Card>
      );
    }
    return (
      <RejectedCard
        rejected={item}
        deed={deed}
        onRetry={() => retry([deed.id])}
        onRemove={() => setForgetting([deed.id])}
      />
    );
  }

  return (
    <Screen title={t("sync.title")} scroll={false} narrow>
      <List
        data={items}
        keyOf={(item) => (typeof item === "string" ? item : item.change.id)}
        kindOf={(item) => typeof item}
        renderItem={renderItem}
        extraData={tell}
        onRefresh={() => syncNow()}
        header={
          <>
            <SyncStateCard />
            {unsentPictures > 0 && (
              <Notice icon="image-outline" message={t("sync.pictures", { count: unsentPictures })} />
            )}
          </>
        }
      />
      <ConfirmSheet
        visible={forgetting.length > 0}
        title={t("sync.forgetTitle", { count: forgetting.length })}
        message={t("sync.forgetMessage")}
        confirmLabel={t("common.remove")}
        danger
        onClose={() => setForgetting([])}
        onConfirm={() =>
          store
            .forgetRejected(forgetting)
            .catch(showFailure)
            .finally(() => setForgetting([]))
        }
      />
    </Screen>
  );
}
