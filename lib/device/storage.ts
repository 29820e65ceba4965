import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "@/lib/store/atomicStorage";

/** SQLite on a phone and IndexedDB in a browser. The package's default export is an older, smaller store. */
export function openStorage(name: string): KeyValueStorage {
  return createAsyncStorage(name);
}
