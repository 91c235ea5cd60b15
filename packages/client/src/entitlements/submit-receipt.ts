import type { Entitlement } from "@rtgo/shared";
import type { AccountScope } from "../account/scope";
import { isRefusal } from "../common/failures";
import type { Billing, Receipt } from "./billing";
import type { KnownAccess } from "./known-access";
import { purchaseStatusOf } from "./offer";

export type SubmitReceipt = (receipt: Receipt) => Promise<Entitlement>;

/** Sends a receipt to the server, and finishes it at the store only once it is stored there. */
export function createSubmitReceipt(
  { api, report }: AccountScope,
  billing: Billing,
  knownAccess: KnownAccess,
): SubmitReceipt {
  // Nothing waits for it: a store hands over again what was not finished.
  const finish = (receipt: Receipt) => void billing.finish?.(receipt).catch(report);

  return async (receipt) => {
    try {
      const body = { proof: receipt.proof };
      const entitlement = await knownAccess.learn(() => api.submitProof({ body }));
      if (purchaseStatusOf(entitlement) !== "pending") finish(receipt);
      return entitlement;
    } catch (error) {
      if (isRefusal(error, "purchase_taken")) finish(receipt);
      throw error;
    }
  };
}
