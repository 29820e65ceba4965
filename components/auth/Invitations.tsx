import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, ErrorNotice, ListRow } from "@/components/ui";
import { useAttempt } from "@/hooks/useAttempt";
import { useSession } from "@/hooks/useSession";
import { askIfUnsaved } from "@/lib/overlays";

const CHECK_EVERY_MS = 10_000;

export function Invitations({ onAccepted }: { onAccepted?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { me, refreshMe, acceptInvitation, declineInvitation } = useSession();
  const { attempt, running, error } = useAttempt();
  // A new collector often signs in first, and is invited while this is on screen.
  useQuery({ queryKey: ["invitations"], queryFn: () => refreshMe().then(() => null), refetchInterval: CHECK_EVERY_MS });

  return (
    <>
      {me?.invitations.map(({ businessId, businessName, role }) => (
        <Card
          key={businessId}
          white
          edge="info"
          actions={
            <>
              <Button
                small
                grow
                variant="secondary"
                label={t("auth.invitation.decline")}
                onPress={() => attempt(() => declineInvitation(businessId))}
              />
              <Button
                small
                grow
                label={t("auth.invitation.accept")}
                busy={running}
                onPress={() => askIfUnsaved(() => attempt(() => acceptInvitation(businessId).then(onAccepted)))}
              />
            </>
          }
        >
          <ListRow
            icon="mail-open-outline"
            tone="info"
            title={businessName}
            subtitle={t("auth.invitation.as", { role: t(`role.${role}`) })}
          />
        </Card>
      ))}
      <ErrorNotice message={error} />
    </>
  );
}
