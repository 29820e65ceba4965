import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DownloadBookButton } from "@/components/import/DownloadBookButton";
import { SignOutSheet } from "@/components/sync/SignOutSheet";
import { Button, Divider, InfoRow, Row, Section } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useSession } from "@/hooks/useSession";
import { can } from "@/shared/permissions";
import { DeleteSheet } from "./DeleteSheet";

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const { me, business } = useBook(({ me, business }) => ({ me, business }));
  const { email, deleteAccount, deleteBusiness } = useSession(({ me, deleteAccount, deleteBusiness }) => ({
    email: me?.user.email ?? "",
    deleteAccount,
    deleteBusiness,
  }));
  const [sheet, setSheet] = useState<"signOut" | "account" | "business">();
  const close = (): void => setSheet(undefined);

  return (
    <Section title={t("settings.account")} icon="person-outline">
      <InfoRow label={t("terms.email")} value={email} />
      <InfoRow label={t("settings.role")} value={t(`role.${me.role}`)} />
      <DownloadBookButton />
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t("shell.signOut")}
        onPress={() => setSheet("signOut")}
      />
      <Divider />
      <Row wrap>
        <Button
          small
          grow
          variant="danger"
          label={t("settings.delete.account.title")}
          onPress={() => setSheet("account")}
        />
        {can(me, "manage") && (
          <Button
            small
            grow
            variant="danger"
            label={t("settings.delete.business.title")}
            onPress={() => setSheet("business")}
          />
        )}
      </Row>
      <SignOutSheet visible={sheet === "signOut"} onClose={close} />
      {sheet === "account" && <DeleteSheet what="account" name={email} onDelete={deleteAccount} onClose={close} />}
      {sheet === "business" && (
        <DeleteSheet what="business" name={business.name} onDelete={deleteBusiness} onClose={close} />
      )}
    </Section>
  );
}
