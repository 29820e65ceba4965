import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space, TOUCH } from "@/constants/theme";
import { Icon } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface FoldOutProps {
  title: string;
  /** What is set inside, shown while it is folded. */
  summary?: string;
  initiallyOpen?: boolean;
  /** Unfolds it, as when a field inside has an error. */
  forceOpen?: boolean;
  children: ReactNode;
}

export function FoldOut({ title, summary, initiallyOpen = false, forceOpen, children }: FoldOutProps): ReactElement {
  const [open, setOpen] = useState(initiallyOpen);
  if (forceOpen && !open) setOpen(true);
  return (
    <Column gap={space.md}>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.header}>
        <Column grow gap={2}>
          <Text variant="strong">{title}</Text>
          {summary && !open ? <Text variant="small">{summary}</Text> : null}
        </Column>
        <Icon name={open ? "chevron-up" : "chevron-down"} size={18} />
      </Touchable>
      {open && children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH, flexDirection: "row", alignItems: "center", gap: space.md },
});
