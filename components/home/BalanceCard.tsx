import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column, Divider, Section } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import { signed } from "@/lib/cash/statement";
import type { BalanceMovement } from "@/shared/digest";
import { FigureLine } from "./FigureLink";
import type { FigureScope } from "./figureLinks";

export function BalanceCard({ balance, scope }: { balance: BalanceMovement; scope: FigureScope }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section title={t("home.balance")} icon="swap-vertical">
      <Column gap={0}>
        <FigureLine figure="opening" scope={scope} value={format.money(balance.opening)} />
        <FigureLine figure="lent" scope={scope} value={signed(balance.lent, format)} />
        <FigureLine figure="repaid" scope={scope} value={signed(-balance.repaid, format)} />
        {balance.lost > 0 && <FigureLine figure="lost" scope={scope} value={signed(-balance.lost, format)} />}
        <Divider />
        <FigureLine figure="closing" scope={scope} value={format.money(balance.closing)} strong />
      </Column>
    </Section>
  );
}
