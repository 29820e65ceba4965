import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Invitations } from "@/components/auth/Invitations";
import { Avatar, ErrorNotice, ListRow, Pill, Sheet, Text } from "@/components/ui";
import { useAttempt } from "@/hooks/useAttempt";
import { useSession } from "@/hooks/useSession";
import { askIfUnsaved } from "@/lib/overlays";
import type { Id } from "@/shared/primitives";

interface BusinessSheetProps {
  visible: boolean;
  onClose: () => void;
  /** Called once another business is open, since the screens on show were about this one. */
  onLeave: () => void;
}

export function BusinessSheet({ visible, onClose, onLeave }: BusinessSheetProps): ReactElement {
  const { t } = useTranslation();
  const { me, businessId, switchBusiness } = useSession(({ me, businessId, switchBusiness }) => ({
    me,
    businessId,
    switchBusiness,
  }));
  const { attempt, error } = useAttempt();

  function leave(): void {
    onClose();
    onLeave();
  }

  const open = (id: Id): void => askIfUnsaved(() => attempt(() => switchBusiness(id).then(leave)));

  return (
    <Sheet visible={visible} onClose={onClose} title={t("shell.businesses.title")} subtitle={me?.user.email}>
      {me?.memberships.map((membership) => {
        const isOpen = membership.businessId === businessId;
        return (
          <ListRow
            key={membership.businessId}
            leading={<Avatar name={membership.businessName} />}
            title={membership.businessName}
            subtitle={t(`role.${membership.role}`)}
            trailing={isOpen && <Pill tone="success" icon="checkmark" label={t("shell.businesses.open")} />}
            onPress={isOpen ? undefined : () => open(membership.businessId)}
          />
        );
      })}
      <ErrorNotice message={error} />
      <Invitations onAccepted={leave} />
      <Text variant="small">{t("shell.businesses.hint")}</Text>
    </Sheet>
  );
}
