import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Card, Text } from "@/components/ui";
import type { Tone } from "@/constants/theme";

interface Props {
  kind: string;
  about?: string;
  tone: Tone;
  actions: ReactNode;
  children: ReactNode;
}

/** A named group, since every card of a kind has the same buttons. */
export function DecisionCard({ kind, about, tone, actions, children }: Props): ReactElement {
  return (
    <View role="group" aria-label={about ? `${kind}: ${about}` : kind}>
      <Card white edge={tone} actions={actions}>
        <Text variant="label" tone={tone}>
          {kind}
        </Text>
        {children}
      </Card>
    </View>
  );
}
