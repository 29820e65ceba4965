import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { Column, ErrorNotice, ListRow, Notice, type IconName } from "@/components/ui";
import { colors } from "@/constants/theme";
import { useBookStore } from "@/hooks/useBookStore";
import { deliverFile } from "@/lib/device/files";
import { printSlip } from "@/lib/device/print";
import { openChat, shareText } from "@/lib/device/share";
import { makePdf } from "@/lib/documents/makePdf";
import type { Report } from "@/lib/documents/report";
import { present, type Slip } from "@/lib/documents/slip";

interface Props {
  content: Slip | Report;
  /** The same, as a message. */
  text: string;
  phone?: string;
  /** For a user who came to print. */
  paperFirst?: boolean;
}

interface Way {
  icon: IconName;
  title: string;
  subtitle: string;
  go(): Promise<unknown>;
}

/** Every way to hand a document over that needs no Bluetooth printer. */
export function ShareWays({ content, text, phone, paperFirst }: Props): ReactElement {
  const { t } = useTranslation();
  const store = useBookStore();
  const [running, setRunning] = useState<string>();
  const [outcome, setOutcome] = useState<unknown>();

  const ways = present<Way>([
    {
      icon: "logo-whatsapp",
      title: t("documents.ways.chat"),
      subtitle: t("documents.ways.chatHint"),
      go: () => openChat(phone, text),
    },
    {
      icon: "chatbubble-outline",
      title: t("documents.ways.text"),
      subtitle: t("documents.ways.textHint"),
      go: () => shareText(text),
    },
    {
      icon: "document-text-outline",
      title: t("documents.pdf"),
      subtitle: t("documents.ways.pdfHint"),
      go: () => makePdf(content, store).then(deliverFile),
    },
    "sections" in content && {
      icon: "wifi-outline",
      title: t("documents.ways.wifi"),
      subtitle: t("documents.ways.wifiHint"),
      go: () => printSlip(content, store),
    },
  ]);
  if (paperFirst) ways.reverse();

  async function take({ title, go }: Way): Promise<void> {
    if (running) return;
    setRunning(title);
    setOutcome(await go().catch(() => "failed"));
    setRunning(undefined);
  }

  return (
    <>
      <Column>
        {ways.map((way) => (
          <ListRow
            key={way.icon}
            icon={way.icon}
            title={way.title}
            subtitle={way.subtitle}
            trailing={
              running === way.title ? (
                <ActivityIndicator color={colors.ink} aria-label={t("common.loading")} />
              ) : undefined
            }
            onPress={() => void take(way)}
          />
        ))}
      </Column>
      {outcome === "copied" && <Notice tone="success" message={t("documents.copied")} />}
      <ErrorNotice message={outcome === "failed" ? t("documents.failed") : undefined} />
    </>
  );
}
