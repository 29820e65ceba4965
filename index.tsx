import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { bluetoothPrinter } from "@/lib/device/bluetooth";
import { createApp } from "./App";

registerRootComponent(createApp({ printer: bluetoothPrinter }));
