import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, IconButton, ListRow, Pill, type IconName } from "@/components/ui";
import type { Tone } from "@/constants/theme";
import { useBook } from "@/hooks/useBook";
import { useFormat } from "@/hooks/useFormat";
import type { DayLine } from "@/lib/cash/cashDay";
import { nameOf, signed } from "@/lib/cash/statement";
import { can } from "@/shared/permissions";
import type { CashEntry, CashLineKind } from "@/shared/records";

const LOOKS: Record<CashLineKind, { icon: IconName; tone: Tone; sign: number }> = {
  float: { icon: "wallet", tone: "info", sign: 1 },
  collected: { icon: "cash", tone: "success", sign: 1 },
  capitalIn: { icon: "arrow-down", tone: "success", sign: 1 },
  lent: { icon: "document-text", tone: "ink", sign: -1 },
  refund: { icon: "return-up-back", tone: "warning", sign: -1 },
  expense: { icon: "receipt", tone: "warning", sign: -1 },
  overhead: { icon: "business", tone: "warning", sign: -1 },
  capitalOut: { icon: "arrow-up", tone: "ink", sign: -1 },
};

interface Props {
  line: DayLine;
  /** What tells the line from its neighbours: its time, or its day and member. */
  when: string;
  /** For a line that moves none of the totals beside it. */
  unsigned?: boolean;
  onVoid(entry: CashEntry): void;
}

export function CashLineRow({ line, when, unsigned, onVoid }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { entry, loanId, clientId, voided } = line;
  const { client, notedBy, unsent, voids } = useBook((book) => ({
    client: clientId && book.clients.get(clientId)?.name,
    notedBy: entry && entry.createdBy !== entry.memberId && nameOf(book.members, entry.createdBy),
    unsent: book.unsentIds.has(line.id),
    voids: can(book.me, "manage"),
  }));
  const { icon, tone, sign } = LOOKS[line.kind];
  const what = t(`cash.kind.${line.kind}`);
  const subject = client || (entry?.category && entry.category !== "other" && t(`cash.category.${entry.category}`));
  const details = [
    subject && what,
    line.tender === "transfer" && t("cash.lines.transfer"),
    when,
    notedBy && t("cash.lines.notedBy", { name: notedBy }),
    entry?.note,
    entry?.voidReason,
    line.held && t("cash.lines.held"),
    unsent && t("common.pendingSync"),
  ];
  const voidButton = voids && entry && (
    <IconButton
      icon="close-circle-outline"
      variant="ghost"
      label={t("cash.void.title", { what, amount: format.money(line.amount) })}
      onPress={() => onVoid(entry)}
    />
  );

  return (
    <Card white>
      <ListRow
        title={subject || what}
        subtitle={details.filter(Boolean).join(" · ")}
        icon={line.tender === "transfer" ? "swap-horizontal" : icon}
        tone={voided ? "muted" : tone}
        value={unsigned ? format.money(line.amount) : signed(sign * line.amount, format)}
        trailing={voided ? <Pill label={t("cash.lines.voided")} tone="danger" /> : voidButton}
        onPress={loanId && !line.held ? () => router.push(`/loans/${loanId}`) : undefined}
      />
    </Card>
  );
}
