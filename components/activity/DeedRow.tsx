import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, IconTile, Pill, Text, type IconName } from "@/components/ui";
import { space, type Tone } from "@/constants/theme";
import { useBook } from "@/hooks/useBook";
import { useWording } from "@/hooks/useWording";
import type { Deed } from "@/lib/activity/deeds";
import { wordDeed, wordPlace } from "@/lib/activity/wordDeed";
import { memberName } from "@/lib/activity/wordEdits";

const LOOKS: [action: RegExp, IconName, Tone][] = [
  [/\.(void|delete|cancel|undo)$/, "close-circle-outline", "danger"],
  [/requestVoid$/, "alert-circle-outline", "warning"],
  [/^payment/, "cash-outline", "success"],
  [/^visit/, "walk-outline", "warning"],
  [/^holiday|moveDates$/, "calendar-outline", "muted"],
  [/^loan/, "document-text-outline", "info"],
  [/^cash/, "wallet-outline", "promise"],
  [/^client/, "person-outline", "muted"],
  [/^member/, "people-outline", "muted"],
  [/^(area|route)/, "map-outline", "muted"],
  [/^import/, "cloud-upload-outline", "muted"],
  [/^held/, "checkmark-done-outline", "muted"],
];

interface Props {
  deed: Deed;
  pending?: boolean;
  /** On a client's or a loan's own page, the name would only repeat. */
  hideSubject?: boolean;
  children?: ReactNode;
}

/** What was done, by whom, when and where. */
export function DeedRow({ deed, pending, hideSubject, children }: Props): ReactElement {
  const wording = useWording();
  const { timeZone, client } = useBook((book) => ({
    timeZone: book.business.timeZone,
    client: book.clients.get(deed.clientId ?? ""),
  }));
  const { title, amount, lines } = wordDeed(deed, wording, timeZone);
  const subject = hideSubject ? undefined : (client?.name ?? deed.details.subject);
  const place = wordPlace(deed, client, wording);
  const [, icon = "settings-outline", tone = "muted"] = LOOKS.find(([action]) => action.test(deed.action)) ?? [];

  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.body}>
        <View style={styles.head}>
          <Text variant="strong" style={styles.shrink}>
            {title}
          </Text>
          {amount ? <Text variant="strong">{amount}</Text> : null}
        </View>
        {subject ? <Text>{subject}</Text> : null}
        {lines.map((line) => (
          <Text key={line} variant="small" tone="ink">
            {line}
          </Text>
        ))}
        <Text variant="small">
          {memberName(deed.memberId, wording)} · {wording.format.dateTime(deed.at)}
        </Text>
        {place ? (
          <View style={styles.place}>
            <Icon name="location-outline" size={14} tone="muted" />
            <Text variant="small" selectable style={styles.shrink}>
              {place}
            </Text>
          </View>
        ) : null}
        {pending || children ? (
          <View style={styles.foot}>
            {pending ? (
              <Pill label={wording.t("common.pendingSync")} tone="warning" icon="cloud-upload-outline" />
            ) : null}
            {children}
          </View>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: space.md },
  body: { flex: 1, gap: 2 },
  head: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: space.sm },
  shrink: { flexShrink: 1 },
  place: { flexDirection: "row", alignItems: "center", gap: space.xs },
  foot: { alignItems: "flex-start", gap: space.xs, marginTop: space.xs },
});
