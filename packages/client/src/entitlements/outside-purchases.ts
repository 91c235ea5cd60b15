import { Refusal, shareRuns } from "@rtgo/shared";
import { z } from "zod";
import type { AccountScope } from "../account/scope";
import { isTemporary } from "../common/failures";
import type { Billing } from "./billing";
import type { SubmitReceipt } from "./submit-receipt";

const keptSchema = z.object({
  unsent: z.array(
    z.object({ purchaseId: z.string(), proof: z.string(), accountToken: z.string().optional() }),
  ),
});

/**
 * Passes on purchases that complete outside the app, such as an approved Ask to Buy. The server
 * decides whose each is. Nobody is waiting, so a refusal is not shown.
 */
export function watchOutsidePurchases(
  scope: AccountScope,
  billing: Billing,
  submit: SubmitReceipt,
) {
  if (!billing.onPurchase) return;
  const kept = scope.keptStore("outside-purchases", keptSchema, { unsent: [] });
  const without = (proof: string) => kept.getState().unsent.filter((each) => each.proof !== proof);

  async function sendKept() {
    for (const receipt of kept.getState().unsent) {
      await submit(receipt).catch((error) => {
        if (!(error instanceof Refusal) || isTemporary(error)) throw error;
      });
      kept.setState({ unsent: without(receipt.proof) });
    }
  }

  const send = scope.retryWhileOnline(shareRuns(sendKept));
  scope.connection.onConnected(send);
  scope.onDispose(
    billing.onPurchase((receipt) => {
      kept.setState({ unsent: [...without(receipt.proof), receipt] });
      void send();
    }),
  );
}
