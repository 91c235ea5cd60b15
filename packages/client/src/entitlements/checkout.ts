import { type Entitlement, type ErrorCode, type PlanId, Refusal } from "@rtgo/shared";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { AccountScope } from "../account/scope";
import { backoffMs } from "../common/backoff";
import { isTemporary } from "../common/failures";
import type { Billing, Receipt } from "./billing";
import type { KnownAccess } from "./known-access";
import { mayBuy, purchaseGivesAccess } from "./offer";
import { watchOutsidePurchases } from "./outside-purchases";
import { createSubmitReceipt } from "./submit-receipt";

type Errand = "purchase" | "restore";

/**
 * idle → atStore → activating → settled, or refused. From atStore also back to idle (cancelled),
 * to failed, to nothingFound and to awaitingApproval. Only atStore and activating bar another errand.
 */
export type CheckoutState =
  | { step: "idle" | "nothingFound" }
  /** The store has nothing to hand over yet, and won't say if the purchase is declined. */
  | { step: "awaitingApproval" }
  | { step: "atStore" | "failed"; errand: Errand }
  /** `delayed` once the server could not be reached. The proof is kept, and sent again. */
  | { step: "activating"; errand: Errand; delayed: boolean }
  /** The server took the proof. `active` is of the purchase, whatever grant is beside it. */
  | { step: "settled"; errand: Errand; active: boolean }
  | { step: "refused"; code: ErrorCode };

const keptSchema = z.object({
  /** The store was opened for this account, and may have charged without our hearing of it. */
  mayHavePaid: z.boolean(),
  unsent: z
    .object({
      proof: z.string(),
      purchaseId: z.string().default(""),
      accountToken: z.string().optional(),
      errand: z.enum(["purchase", "restore"]),
    })
    .nullable(),
});

export type Checkout = ReturnType<typeof createCheckout>;

export function createCheckout(scope: AccountScope, billing: Billing, knownAccess: KnownAccess) {
  const kept = scope.keptStore("checkout", keptSchema, { mayHavePaid: false, unsent: null });
  const leftOver = kept.getState().unsent;
  const store = createStore<CheckoutState>(() =>
    leftOver ? { step: "activating", errand: leftOver.errand, delayed: true } : { step: "idle" },
  );
  const moveTo = (state: CheckoutState) => store.setState(state, true);
  const isBusy = () => ["atStore", "activating"].includes(store.getState().step);

  let sending: Promise<void> | null = null;
  let lastSentProof: string | null = null;
  let failures = 0;
  let closed = false;
  let cancelRetry = () => {};
  // From here on, what the store holds may be the next account's. Restore still finds this one's.
  scope.onSignOut(() => kept.setState({ mayHavePaid: false }));
  scope.onDispose(() => {
    closed = true;
    cancelRetry();
  });

  const submitReceipt = createSubmitReceipt(scope, billing, knownAccess);
  async function submit(receipt: Receipt): Promise<Entitlement> {
    const entitlement = await submitReceipt(receipt);
    lastSentProof = receipt.proof;
    if (store.getState().step === "awaitingApproval" && !mayBuy(entitlement)) {
      kept.setState({ mayHavePaid: false });
      moveTo({ step: "idle" });
    }
    return entitlement;
  }

  async function sendKept() {
    const { unsent } = kept.getState();
    if (!unsent) return;
    const { errand, ...receipt } = unsent;
    cancelRetry();
    try {
      const active = purchaseGivesAccess(await submit(receipt));
      moveTo({ step: "settled", errand, active });
    } catch (error) {
      if (!(error instanceof Refusal) || isTemporary(error)) {
        if (!closed) cancelRetry = scope.clock.after(backoffMs(failures++), activate);
        return moveTo({ step: "activating", errand, delayed: true });
      }
      moveTo({ step: "refused", code: error.code });
    }
    failures = 0;
    kept.setState({ unsent: null });
  }

  const activate = () => (sending ??= sendKept().finally(() => (sending = null)));

  async function keepAndSend(receipt: Receipt, errand: Errand) {
    kept.setState({ mayHavePaid: false, unsent: { ...receipt, errand } });
    moveTo({ step: "activating", errand, delayed: false });
    await scope.records.stored();
    await activate();
  }

  async function run(errand: Errand, atStore: () => Promise<Receipt | CheckoutState>) {
    if (isBusy()) return;
    moveTo({ step: "atStore", errand });
    const result = await atStore().catch((): CheckoutState => ({ step: "failed", errand }));
    if ("step" in result) moveTo(result);
    else await keepAndSend(result, errand);
  }

  if (leftOver) void activate();
  watchOutsidePurchases(scope, billing, submit);

  return {
    store,
    activate,

    buy: (planId: PlanId) =>
      run("purchase", async () => {
        const { entitlement } = knownAccess.store.getState();
        if (!mayBuy(entitlement)) return { step: "idle" };
        kept.setState({ mayHavePaid: true });
        await scope.records.stored();
        const result = await billing.purchase(planId, {
          withTrial: !entitlement?.trialUsed,
          accountToken: scope.userId,
        });
        if (result.outcome !== "cancelled") return result.receipt ?? { step: "awaitingApproval" };
        kept.setState({ mayHavePaid: false });
        return { step: "idle" };
      }),

    restore: () =>
      run("restore", async () => (await billing.restore()) ?? { step: "nothingFound" }),

    /** Clears the last errand's result. One that is under way goes on. */
    dismiss() {
      if (!isBusy()) moveTo({ step: "idle" });
    },

    /** Passes on what the store knows, if it is this account's. Another's is left to Restore. */
    async follow(receipt: Receipt) {
      if (isBusy()) return;
      const { entitlement } = knownAccess.store.getState();
      if (receipt.purchaseId !== entitlement?.purchaseId) {
        if (kept.getState().mayHavePaid) await keepAndSend(receipt, "purchase");
        else if (receipt.accountToken === scope.userId && receipt.proof !== lastSentProof) {
          await submit(receipt);
        }
        return;
      }
      // Some stores keep one proof through every change, so without access it is always sent.
      if (purchaseGivesAccess(entitlement) && receipt.proof === lastSentProof) return;
      const { renews } = await submit(receipt);
      if (renews) kept.setState({ mayHavePaid: false });
    },
  };
}
