import { Stack } from "expo-router";
import type { ComponentProps, ReactElement } from "react";
import { OverlayContext, OverlayOutlet } from "@/components/ui/OverlayOutlet";
import { colors } from "@/constants/theme";
import { Frame } from "./Frame";
import { Overlays } from "./Overlays";
import { RouteGuard } from "./RouteGuard";
import { Scenes } from "./Scenes";

const stack: ComponentProps<typeof Stack> = {
  screenOptions: { headerShown: false, contentStyle: { backgroundColor: colors.page } },
  layout: ({ state, navigation, descriptors, children }) => (
    <Frame state={state} dispatch={navigation.dispatch}>
      <Scenes state={state} descriptors={descriptors}>
        {children}
      </Scenes>
    </Frame>
  ),
  screenLayout: ({ route, children }) => <RouteGuard name={route.name}>{children}</RouteGuard>,
};
const overlays = <Overlays />;

/** One stack for every route group, so that Back always returns to the screen underneath, just as it was left. */
export function Navigator(): ReactElement {
  return (
    <OverlayContext value={overlays}>
      <Stack {...stack} />
      <OverlayOutlet base />
    </OverlayContext>
  );
}
