import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import type { Billing } from "@/lib/services";

const storeAccount = createAsyncStorage("ronda-dev-billing");
const purchase = { proof: "dev-premium" };

const isSubscribed = async (): Promise<boolean> => (await storeAccount.getItem("premium")) !== null;

/** Charges nothing: it sets a flag on the device, and gives a proof that only the dev server's verifier accepts. */
export const localBilling: Billing = {
  async purchase() {
    await storeAccount.setItem("premium", "on");
    return purchase;
  },
  restore: async () => ((await isSubscribed()) ? purchase : undefined),
  status: async () => ({ subscribed: await isSubscribed(), price: "$9.99" }),
};
