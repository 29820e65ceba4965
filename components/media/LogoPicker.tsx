import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Column, ErrorNotice, Icon, Row, Text } from "@/components/ui";
import { colors, radius, space } from "@/constants/theme";
import { pickLogo } from "@/lib/device/image";
import { pictureUri } from "@/lib/documents/pictures";
import type { Picture } from "@/lib/store/types";
import type { Id } from "@/shared/primitives";
import { StoredImage } from "./StoredImage";

interface Props {
  /** The logo that is saved. */
  mediaKey?: Id;
  /** One just picked, or null when it was just removed. */
  picture?: Picture | null;
  onChange(picture: Picture | null): unknown;
}

export function LogoPicker({ mediaKey, picture, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [unreadable, setUnreadable] = useState(false);
  const label = t("documents.logo.label");
  const storedKey = picture === undefined ? mediaKey : undefined;
  const hasLogo = Boolean(picture ?? storedKey);

  async function choose(): Promise<void> {
    setUnreadable(false);
    const picked = await pickLogo().catch(() => setUnreadable(true));
    if (picked) await onChange(picked);
  }

  return (
    <Column gap={space.sm}>
      <Row gap={space.md}>
        <View style={styles.frame}>
          {picture && (
            <Image
              source={{ uri: pictureUri(picture) }}
              style={styles.logo}
              contentFit="contain"
              accessibilityLabel={label}
              accessible
            />
          )}
          {storedKey && <StoredImage mediaKey={storedKey} label={label} style={styles.logo} />}
          {!hasLogo && <Icon name="image-outline" size={28} tone="muted" />}
        </View>
        <Column gap={space.sm} grow>
          <Text variant="small" tone="muted">
            {t("documents.logo.hint")}
          </Text>
          <Row gap={space.sm} wrap>
            <Button
              small
              variant="secondary"
              label={hasLogo ? t("documents.logo.change") : t("documents.logo.choose")}
              onPress={choose}
            />
            {hasLogo && <Button small variant="ghost" label={t("common.remove")} onPress={() => void onChange(null)} />}
          </Row>
        </Column>
      </Row>
      <ErrorNotice message={unreadable ? t("documents.logo.unreadable") : undefined} />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 84,
    minHeight: 84,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
  logo: { width: 68, height: 68 },
});
