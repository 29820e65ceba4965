import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Button, Row, toast } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { openChat } from "@/lib/device/share";
import type { Client } from "@/shared/records";

export function ContactButtons({ client: { name, phone } }: { client: Client }): ReactElement | null {
  const { t } = useTranslation();
  const business = useBook((book) => book.business.name);
  if (!phone) return null;

  const sayFailed = (): void => toast(t("clients.cannotOpen", { phone }), "danger");
  const call = (): unknown => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, "")}`).catch(sayFailed);
  const write = (): unknown => openChat(phone, t("clients.greeting", { name, business })).catch(sayFailed);

  return (
    <Row wrap>
      <Button small grow variant="secondary" icon="call" label={t("clients.call")} onPress={call} />
      <Button small grow variant="secondary" icon="chatbubble" label={t("clients.message")} onPress={write} />
    </Row>
  );
}
