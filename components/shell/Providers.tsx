import { Outfit_400Regular } from "@expo-google-fonts/outfit/400Regular";
import { Outfit_600SemiBold } from "@expo-google-fonts/outfit/600SemiBold";
import { Outfit_800ExtraBold } from "@expo-google-fonts/outfit/800ExtraBold";
import { Outfit_900Black } from "@expo-google-fonts/outfit/900Black";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { KeyboardProvider } from "@/components/ui/Keyboard";
import { ServicesContext } from "@/context/ServicesContext";
import { SessionProvider } from "@/context/SessionContext";
import type { Services } from "@/lib/services";
import type { Session } from "@/lib/session/types";
import { LocaleProvider } from "./LocaleProvider";

const FONTS = { Outfit_400Regular, Outfit_600SemiBold, Outfit_800ExtraBold, Outfit_900Black, ...Ionicons.font };

interface ProvidersProps {
  services: Services;
  session: Session;
  children: ReactNode;
}

export function Providers({ services, session, children }: ProvidersProps): ReactElement {
  const [loaded, failure] = useFonts(FONTS);
  // The system's font is better than no app.
  const canDraw = loaded || failure !== null;
  useEffect(() => {
    if (canDraw) hideSplash();
  }, [canDraw]);

  return (
    <ServicesContext value={services}>
      <SessionProvider session={session}>
        <StatusBar style="dark" />
        <LocaleProvider>
          <KeyboardProvider>{canDraw && children}</KeyboardProvider>
        </LocaleProvider>
      </SessionProvider>
    </ServicesContext>
  );
}
