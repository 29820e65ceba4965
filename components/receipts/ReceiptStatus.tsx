import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Notice, Pill, Row } from "@/components/ui";
import { space } from "@/constants/theme";
import { useBook } from "@/hooks/useBook";
import type { Receipt } from "@/hooks/useReceipt";
import { awaitsOwner } from "@/lib/documents/receipt";

/** What has become of the entry, for the member's eyes. It is no part of the client's copy. */
export function ReceiptStatus({ entry }: Pick<Receipt, "entry">): ReactElement {
  const { t } = useTranslation();
  const unsent = useBook((book) => book.unsentIds.has(entry.id));
  const request = entry.kind === "payment" && !entry.voidedAt ? entry.voidRequest : undefined;
  const waiting = entry.kind === "payment" && awaitsOwner(entry);

  return (
    <>
      <Row gap={space.sm} wrap role="status" style={styles.pills}>
        {!entry.voidedAt && <Pill tone="success" icon="checkmark-circle" label={t("common.saved")} />}
        {unsent ? (
          <Pill tone="warning" icon="cloud-upload-outline" label={t("common.pendingSync")} />
        ) : (
          <Pill tone="muted" icon="cloud-done-outline" label={t("documents.screen.synced")} />
        )}
      </Row>
      {entry.voidedAt && <Notice tone="danger" message={t("documents.screen.voided", { reason: entry.voidReason })} />}
      {request && waiting && (
        <Notice
          tone="warning"
          title={t("documents.screen.awaitingOwner")}
          message={t("documents.screen.stillCounts", { reason: request.reason })}
        />
      )}
      {request && !waiting && <Notice message={t("documents.screen.kept")} />}
    </>
  );
}

const styles = StyleSheet.create({
  pills: { justifyContent: "center" },
});
