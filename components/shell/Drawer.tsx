import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SignOutSheet } from "@/components/sync/SignOutSheet";
import {
  Avatar,
  Column,
  CountBadge,
  Icon,
  IconButton,
  IconTile,
  Pill,
  Row,
  Text,
  Touchable,
  type IconName,
} from "@/components/ui";
import { colors, radius, space, tones, TOUCH, type Tone } from "@/constants/theme";
import { useBook } from "@/hooks/useBook";
import { useDecisionCount } from "@/hooks/useDecisionCount";
import { useSession } from "@/hooks/useSession";
import { useUnreadCount } from "@/hooks/useUnreadCount";
import { askIfUnsaved } from "@/lib/overlays";
import { BusinessSheet } from "./BusinessSheet";
import { menuFor, type MenuItem } from "./menu";

interface DrawerProps {
  routeNames: string[];
  currentPath: string;
  onOpen: (path: string) => void;
  onClose?: () => void;
}

export function Drawer({ routeNames, currentPath, onOpen, onClose }: DrawerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { me, business } = useBook(({ me, business }) => ({ me, business }));
  const invitations = useSession((session) => session.me?.invitations.length ?? 0);
  const [sheet, setSheet] = useState<"business" | "signOut">();
  const closeSheet = (): void => setSheet(undefined);

  return (
    <View
      role="navigation"
      aria-label={t("ui.menu")}
      style={[styles.drawer, { paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left }]}
    >
      <Row gap={space.md} style={styles.header}>
        <Avatar name={me.name} size={48} />
        <Column grow gap={space.xs}>
          <Text variant="title" numberOfLines={2}>
            {me.name}
          </Text>
          <Pill label={t(`role.${me.role}`)} />
        </Column>
        {onClose && <IconButton variant="ghost" icon="close" label={t("common.close")} onPress={onClose} />}
      </Row>
      <ScrollView contentContainerStyle={styles.groups}>
        <DrawerRow
          icon="storefront-outline"
          label={business.name}
          hint={t("shell.businesses.title")}
          badge={<CountBadge count={invitations} />}
          onPress={() => setSheet("business")}
        />
        {menuFor(me, business.tracksCash, routeNames).map((group) => (
          <View key={group[0].path} style={styles.group}>
            {group.map(({ name, path, icon }) => (
              <DrawerRow
                key={path}
                icon={icon}
                label={t(`shell.menu.${name}`)}
                badge={BADGES[name]}
                current={`${currentPath}/`.startsWith(`${path}/`)}
                onPress={() => onOpen(path)}
              />
            ))}
          </View>
        ))}
        <DrawerRow
          icon="log-out-outline"
          tone="danger"
          label={t("shell.signOut")}
          onPress={() => askIfUnsaved(() => setSheet("signOut"))}
        />
      </ScrollView>
      <BusinessSheet visible={sheet === "business"} onClose={closeSheet} onLeave={() => onOpen("/home")} />
      <SignOutSheet visible={sheet === "signOut"} onClose={closeSheet} />
    </View>
  );
}

// Components of their own, so that a new count redraws only its badge.
const UnreadBadge = (): ReactElement => <CountBadge tone="info" count={useUnreadCount()} />;
const DecisionBadge = (): ReactElement => <CountBadge count={useDecisionCount()} />;
const BADGES: Partial<Record<MenuItem["name"], ReactNode>> = { inbox: <UnreadBadge />, decisions: <DecisionBadge /> };

interface DrawerRowProps {
  icon: IconName;
  label: string;
  hint?: string;
  tone?: Tone;
  badge?: ReactNode;
  current?: boolean;
  onPress: () => void;
}

function DrawerRow({ icon, label, hint, tone = "ink", badge, current, onPress }: DrawerRowProps): ReactElement {
  const color = current ? colors.onInk : tones[tone].color;
  return (
    <Touchable
      aria-current={current ? "page" : undefined}
      aria-label={hint && `${hint}: ${label}`}
      onPress={onPress}
      style={[styles.row, current && styles.current]}
    >
      <IconTile icon={icon} tone={tone} size={30} />
      <Text variant="strong" numberOfLines={3} style={[styles.label, { color }]}>
        {label}
      </Text>
      {badge}
      <Icon name="chevron-forward" size={14} color={current ? colors.onInk : colors.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  drawer: { flex: 1 },
  header: { padding: space.lg, paddingRight: space.sm, borderBottomWidth: 1, borderBottomColor: colors.border },
  groups: { padding: space.md, paddingTop: space.sm, gap: space.sm },
  group: {
    padding: 2,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.white,
  },
  row: {
    minHeight: TOUCH,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: space.sm,
    borderRadius: radius.field - 3,
  },
  current: { backgroundColor: colors.ink },
  label: { flex: 1 },
});
