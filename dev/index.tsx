import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { createApp } from "@/App";
import { bluetoothPrinter } from "@/lib/device/bluetooth";
import { LocalAdSlot } from "./LocalAdSlot";
import { localBilling } from "./localBilling";
import { createLocalPrinter } from "./localPrinter";
import { createLocalPushChannel } from "./localPushChannel";

const pushChannel = createLocalPushChannel();
// To try a message, run `sendPush("Title", "Body")` in the debugger's console.
Object.assign(globalThis, { sendPush: pushChannel.send });

registerRootComponent(
  createApp({
    billing: localBilling,
    AdSlot: LocalAdSlot,
    pushChannel,
    printer: bluetoothPrinter ?? createLocalPrinter(),
  }),
);
