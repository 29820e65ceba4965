import { Image, type ImageStyle } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui";
import { usePictureUri } from "@/hooks/usePictureUri";
import type { Id } from "@/shared/primitives";

interface Props {
  mediaKey: Id;
  label: string;
  style?: ImageStyle;
}

export function StoredImage({ mediaKey, label, style }: Props): ReactElement {
  const { t } = useTranslation();
  const uri = usePictureUri(mediaKey);

  if (uri === undefined) return <View style={style} />;
  if (uri === null) {
    return (
      <Text variant="small" tone="muted" align="center">
        {t("documents.pictureMissing", { label })}
      </Text>
    );
  }
  // The image cache on disk is not encrypted, and a signature is personal.
  return (
    <Image
      source={{ uri }}
      style={style}
      contentFit="contain"
      cachePolicy="memory"
      accessibilityLabel={label}
      accessible
    />
  );
}
