import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Button, IconButton, Row, toast } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { openChat } from "@/lib/device/share";
import type { Translate } from "@/lib/i18n";
import type { Client } from "@/shared/records";

function reportFailure(opening: Promise<unknown>, phone: string, t: Translate): void {
  opening.catch(() => toast(t("clients.cannotOpen", { phone }), "danger"));
}

function dial(phone: string, t: Translate): void {
  reportFailure(Linking.openURL(`tel:${phone.replace(/[^\d+]/g, "")}`), phone, t);
}

export function ContactButtons({ client: { name, phone } }: { client: Client }): ReactElement | null {
  const { t } = useTranslation();
  const business = useBook((book) => book.business.name);
  if (!phone) return null;

  return (
    <Row wrap>
      <Button small grow variant="secondary" icon="call" label={t("clients.call")} onPress={() => dial(phone, t)} />
      <Button
        small
        grow
        variant="secondary"
        icon="chatbubble"
        label={t("clients.message")}
        onPress={() => reportFailure(openChat(phone, t("clients.greeting", { name, business })), phone, t)}
      />
    </Row>
  );
}

export function CallButton({ client: { name, phone } }: { client: Client }): ReactElement | null {
  const { t } = useTranslation();
  if (!phone) return null;
  return <IconButton icon="call-outline" label={t("clients.callName", { name })} onPress={() => dial(phone, t)} />;
}
