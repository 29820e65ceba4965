import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, Sheet, Text, type IconName } from "@/components/ui";
import type { LoanAction } from "@/lib/loans/actions";
import { hasStandingPayments } from "@/shared/rules";
import type { LoanSheetProps } from "./types";

const ICONS: Record<LoanAction, IconName> = {
  renew: "refresh",
  edit: "create-outline",
  moveDates: "calendar-outline",
  refund: "return-down-back",
  waiver: "hand-left-outline",
  discount: "pricetag-outline",
  writeOff: "trending-down",
  cancel: "close-circle-outline",
  delete: "trash-outline",
};

interface ActionMenuProps extends LoanSheetProps {
  actions: LoanAction[];
  onChoose(action: LoanAction): void;
}

export function ActionMenu({ file, actions, onChoose, onClose }: ActionMenuProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible title={t("loans.detail.more")} onClose={onClose}>
      {actions.map((action) => (
        <ListRow
          key={action}
          icon={ICONS[action]}
          tone={action === "cancel" || action === "delete" ? "danger" : "ink"}
          title={t(`loans.action.${action}`)}
          subtitle={t(`loans.actionHint.${action}`)}
          onPress={() => onChoose(action)}
        />
      ))}
      {hasStandingPayments(file.entries) && <Text variant="small">{t("loans.sheet.locked")}</Text>}
    </Sheet>
  );
}
