import { randomBytes } from "node:crypto";
import fc from "fast-check";
import { expect, test } from "vitest";
import { createSealer } from "@/server/storage/sealing";

const [sealer, other] = [1, 2].map(() => createSealer(randomBytes(32)));

test("a sealed value opens only whole and under its own key", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary" }), fc.nat(), (text, place) => {
      const sealed = sealer.seal(text);
      expect(sealer.open(sealed)).toBe(text);
      expect(() => other.open(sealed)).toThrow();

      const bytes = Buffer.from(sealed.split(".")[1], "base64");
      bytes[place % bytes.length] ^= 1;
      expect(() => sealer.open(`${sealer.keyId}.${bytes.toString("base64")}`)).toThrow();
    }),
    { seed: 11 },
  );
});

test("equal values never look alike", () => {
  expect(new Set(Array.from({ length: 1000 }, () => sealer.seal("Inés"))).size).toBe(1000);
});
