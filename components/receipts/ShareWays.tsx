import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { Column, ListRow, toast, type IconName } from "@/components/ui";
import { colors } from "@/constants/theme";
import { useBookStore } from "@/hooks/useBookStore";
import { useExport } from "@/hooks/useExport";
import { useOneAtATime } from "@/hooks/useOneAtATime";
import { printSlip } from "@/lib/device/print";
import { openChat, openSms, shareText } from "@/lib/device/share";
import { chatNumber } from "@/lib/documents/draftLinks";
import type { Report } from "@/lib/documents/report";
import { present, type Slip } from "@/lib/documents/slip";
import { slipText, type Message } from "@/lib/documents/slipText";

interface Props {
  content: Slip | Report;
  /** The same, as it is worded in a message. */
  message: Message;
  phone?: string;
  /** For a user who came to print. */
  paperFirst?: boolean;
}

interface Way {
  icon: IconName;
  title: string;
  subtitle: string;
  go(): Promise<void>;
}

function WayRow({ go, ...words }: Way): ReactElement {
  const { t } = useTranslation();
  const { run, running } = useOneAtATime();
  return (
    <ListRow
      {...words}
      trailing={running && <ActivityIndicator color={colors.ink} aria-label={t("common.loading")} />}
      onPress={() => void run(go).catch(() => toast(t("documents.failed"), "danger"))}
    />
  );
}

/** Every way to hand a document over that needs no Bluetooth printer. */
export function ShareWays({ content, message, phone, paperFirst }: Props): ReactElement {
  const { t } = useTranslation();
  const store = useBookStore();
  const pdf = useExport(content.fileName);

  const messages = present<Way>([
    {
      icon: "logo-whatsapp",
      title: t("documents.ways.chat"),
      subtitle: chatNumber(phone) ? t("documents.ways.draftTo", { phone }) : t("documents.ways.chatHint"),
      go: () => openChat(phone, slipText(message)),
    },
    !!phone && {
      icon: "chatbubble-outline",
      title: t("documents.ways.sms"),
      subtitle: t("documents.ways.draftTo", { phone }),
      go: () => openSms(phone, slipText(message, "plain")),
    },
    {
      icon: "copy-outline",
      title: t("documents.ways.text"),
      subtitle: t("documents.ways.textHint"),
      go: () => shareText(slipText(message, "plain")),
    },
  ]);
  const papers = present<Way>([
    "sections" in content && {
      icon: "wifi-outline",
      title: t("documents.ways.wifi"),
      subtitle: t("documents.ways.wifiHint"),
      go: () => printSlip(content, store),
    },
    {
      icon: "document-text-outline",
      title: t("documents.pdf"),
      subtitle: t("documents.ways.pdfHint"),
      go: () => pdf.run(({ draw }) => draw(content)),
    },
  ]);

  return (
    <Column>
      {(paperFirst ? [...papers, ...messages] : [...messages, ...papers.reverse()]).map((way) => (
        <WayRow key={way.icon} {...way} />
      ))}
    </Column>
  );
}
