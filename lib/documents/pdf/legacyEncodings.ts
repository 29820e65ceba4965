import { TextDecoder } from "@exodus/bytes/encoding-lite.js";

// Hermes is given a TextDecoder that reads UTF-8 only, and fontkit asks for others as soon as it is loaded.
if ("HermesInternal" in globalThis) Object.assign(globalThis, { TextDecoder });
