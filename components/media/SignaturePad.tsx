import { fromBase64 } from "@exodus/bytes/base64.js";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Column, Row, Text } from "@/components/ui";
import { colors, radius, space } from "@/constants/theme";
import { scaledPicture } from "@/lib/device/image";
import type { Picture } from "@/lib/store/types";
import { MAX_PICTURE_BYTES } from "@/shared/protocol";
import { SignatureCanvas } from "./SignatureCanvas";

const SIGNATURE_SIDE = 480;
const STATE_TONES = { hint: "muted", taken: "success", failed: "danger" } as const;

export function SignaturePad({ onChange }: { onChange(picture: Picture | null): void }): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<keyof typeof STATE_TONES>("hint");
  const [clearings, setClearings] = useState(0);
  const latest = useRef<string>(undefined);

  async function keep(drawing: string): Promise<void> {
    latest.current = drawing;
    // Handed over at once as well, in case Confirm is tapped before the smaller copy is ready.
    const bytes = fromBase64(drawing.split(",")[1]);
    if (bytes.length <= MAX_PICTURE_BYTES) onChange({ type: "image/png", bytes });
    const picture = await scaledPicture(drawing, SIGNATURE_SIDE).catch(() => null);
    // Another stroke, or Clear, may have come while this one was being scaled.
    if (latest.current !== drawing) return;
    onChange(picture);
    setState(picture ? "taken" : "failed");
  }

  function clear(): void {
    latest.current = undefined;
    onChange(null);
    setState("hint");
    setClearings(clearings + 1);
  }

  return (
    <Column gap={space.xs}>
      <View style={styles.pad} role="img" aria-label={t("documents.signature.label")}>
        <SignatureCanvas key={clearings} onDrawn={(drawing) => void keep(drawing)} />
        <View style={styles.baseline} />
      </View>
      <Row between>
        <Text variant="small" tone={STATE_TONES[state]} style={styles.state} aria-live="polite">
          {t(`documents.signature.${state}`)}
        </Text>
        <Button
          small
          variant="ghost"
          label={t("documents.signature.clear")}
          disabled={state === "hint"}
          onPress={clear}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  pad: {
    height: 160,
    overflow: "hidden",
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.white,
  },
  baseline: {
    position: "absolute",
    left: space.xl,
    right: space.xl,
    bottom: 36,
    height: 1,
    backgroundColor: colors.border,
    pointerEvents: "none",
  },
  state: { flex: 1 },
});
