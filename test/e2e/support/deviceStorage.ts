import type { Page } from "@playwright/test";

/** Everything that the browser profile stores, decrypted with its own keys. */
export function storedText(page: Page) {
  return page.evaluate(async () => {
    const done = (request: IDBRequest) =>
      new Promise<any>((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const values: unknown[] = Object.entries({ ...localStorage, ...sessionStorage }).flat();
    for (const { name } of await indexedDB.databases()) {
      const database: IDBDatabase = await done(indexedDB.open(name));
      for (const table of database.objectStoreNames) {
        const store = database.transaction(table).objectStore(table);
        values.push(...(await Promise.all([done(store.getAllKeys()), done(store.getAll())])).flat());
      }
      database.close();
    }

    const keys = values.filter((value) => value instanceof CryptoKey);
    const texts = [JSON.stringify(values)];
    async function open(sealed: string, key: CryptoKey) {
      const bytes = Uint8Array.from(atob(sealed), (letter) => letter.charCodeAt(0));
      const clear = await crypto.subtle.decrypt({ name: "AES-GCM", iv: bytes.slice(0, 12) }, key, bytes.slice(12));
      texts.push(new TextDecoder().decode(clear));
    }
    await Promise.allSettled(values.flatMap((value) => keys.map((key) => open(String(value), key))));
    return texts.join("\n");
  });
}
