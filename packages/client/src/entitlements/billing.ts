import type { PlanId } from "@rtgo/shared";

export interface Plan {
  id: PlanId;
  months: number;
  /** 0 when the store would give this buyer no trial. */
  trialMonths: number;
  /** For the whole period. `text` is as the store writes it, and `currency` an ISO 4217 code. */
  price: { amount: number; currency: string; text: string };
}

/** What a store hands over for a subscription. Only the server can tell what it is worth. */
export interface Receipt {
  /** The `id` that the server's verifier gives this purchase. */
  purchaseId: string;
  proof: string;
  /** The one that `purchase` was given, if the store kept it. */
  accountToken?: string;
}

export type PurchaseResult =
  | { outcome: "purchased"; receipt: Receipt }
  /** StoreKit has no transaction to hand over until the purchase is approved. */
  | { outcome: "pending"; receipt?: Receipt }
  | { outcome: "cancelled" };

export interface PurchaseOptions {
  withTrial: boolean;
  /** A UUID that stands for the account, for the store to keep with the purchase. */
  accountToken?: string;
}

/** The phone's side of a store. Each call throws when the store fails. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** For a buyer who already subscribes, it charges nothing and yields that subscription. */
  purchase(planId: PlanId, options?: PurchaseOptions): Promise<PurchaseResult>;
  /** The buyer's latest subscription, an expired one too if the store tells of it. It may ask them to sign in. */
  restore(): Promise<Receipt | null>;
  /** The same, from what the phone already knows. It shows nothing to the user. */
  getEntitlement(): Promise<Receipt | null>;
  manageUrl(): string;
  /** Hears of purchases that complete outside `purchase`. Call what it answers to stop. */
  onPurchase?(listener: (receipt: Receipt) => void): () => void;
  /** Called once the server has stored a purchase that is not pending. It must bear a repeat. */
  finish?(receipt: Receipt): Promise<void>;
}
