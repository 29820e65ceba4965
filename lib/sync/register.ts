import { isApiError } from "@/lib/api/errors";
import type { Api } from "@/lib/api/types";
import type { Replica } from "@/lib/store/replica";
import type { Id } from "@/shared/primitives";

export interface DeviceIdentity {
  label: string;
  newId(): Id;
  newReceiptPrefix(): string;
}

/** Claims a receipt prefix that no other device of the business has. It comes before the first copy, and so before any receipt. */
export async function registerDevice(
  replica: Replica,
  api: Api,
  { label, newId, newReceiptPrefix }: DeviceIdentity,
  signal: AbortSignal,
): Promise<void> {
  const { marks } = replica;
  let taken: string | undefined;
  for (;;) {
    const device = await replica.transact(() => {
      const known = marks.value.device;
      if (known && known.receiptPrefix !== taken) return known;
      const made = { id: newId(), receiptPrefix: newReceiptPrefix() };
      marks.update({ device: made });
      return made;
    });
    try {
      return await api.registerDevice({ ...device, label }, signal);
    } catch (error) {
      if (!isApiError(error, "prefixTaken")) throw error;
      taken = device.receiptPrefix;
    }
  }
}
