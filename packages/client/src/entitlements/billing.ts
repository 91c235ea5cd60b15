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
}

export type PurchaseResult =
  | { outcome: "purchased" | "pending"; receipt: Receipt }
  | { outcome: "cancelled" };

/** The phone's side of a store. Each call throws when the store fails. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** For a buyer who already subscribes, it charges nothing and yields that subscription. */
  purchase(planId: PlanId, offer?: { withTrial: boolean }): Promise<PurchaseResult>;
  /** The buyer's latest subscription, even an expired one. It may ask them to sign in. */
  restore(): Promise<Receipt | null>;
  /** The same, from what the phone already knows. It shows nothing to the user. */
  getEntitlement(): Promise<Receipt | null>;
  manageUrl(): string;
}
