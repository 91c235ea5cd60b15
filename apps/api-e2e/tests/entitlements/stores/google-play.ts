import { applyStoreUpdate } from "@rtgo/api";
import type { Receipt } from "@rtgo/client";
import type { PlanId, StorePurchase } from "@rtgo/shared";
import type { StoreNotification, StoreSandbox } from "@rtgo/testing";
import { createCounter } from "./counter";

type Token = Omit<StorePurchase, "updatedAt">;

/**
 * One Google account, as Play Billing's docs describe it. Each purchase has a new token, which
 * names the one before, and that one may go on being reported as active. The phone lists nothing
 * that has ended. A notification carries only the token, and an answer has no time of its own.
 */
export async function openGooglePlay(): Promise<StoreSandbox> {
  const counter = createCounter();
  const tokens: Token[] = [];
  const acknowledged = new Set<string>();
  const notifications: StoreNotification[] = [];
  let paysLater: (() => void) | undefined;

  const find = (id: string) => tokens.find((token) => token.id === id);
  const latest = () => tokens.at(-1)!;
  const receiptOf = ({ id, accountToken }: Token): Receipt => ({
    purchaseId: id,
    proof: id,
    accountToken,
  });
  const owned = () =>
    ["pending", "trial", "paid"].includes(latest()?.state) ? receiptOf(latest()) : null;

  async function verify(id: string) {
    const token = find(id);
    return token ? { ...token, updatedAt: counter.stamp() } : null;
  }

  function change(fields: Partial<Token>) {
    const { id } = Object.assign(latest(), fields);
    notifications.push(async (ctx) => applyStoreUpdate(ctx, (await verify(id))!, id));
  }

  /** Makes a pending token, and answers what pays for it. */
  function order(plan: PlanId, withTrial: boolean, accountToken?: string) {
    const [id, replaces] = [crypto.randomUUID(), latest()?.id];
    tokens.push({ id, plan, state: "pending", expiresAt: 0, accountToken, replaces });
    return () => {
      const { inTrial, expiresAt } = counter.beginPeriod(plan, withTrial);
      change({ state: inTrial ? "trial" : "paid", expiresAt });
    };
  }

  return {
    billing: {
      getPlans: counter.getPlans,
      async purchase(plan, { withTrial, accountToken } = { withTrial: true }) {
        const outcome = counter.takeOutcome();
        if (outcome === "cancelled") return { outcome };
        if (!owned()) {
          const pay = order(plan, withTrial, accountToken);
          if (outcome === "pending") paysLater = pay;
          else pay();
        }
        const receipt = receiptOf(latest());
        return { outcome: latest().state === "pending" ? "pending" : "purchased", receipt };
      },
      restore: async () => owned(),
      getEntitlement: async () => owned(),
      manageUrl: () => "https://play.google.com/store/account/subscriptions",
      onPurchase: counter.listen,
    },
    verifier: {
      verify,
      async acknowledge({ id }) {
        if (find(id)?.state === "pending") throw new Error("It is not purchased yet");
        acknowledged.add(id);
      },
    },
    nextPurchase: counter.nextPurchase,
    async approve() {
      paysLater!();
      counter.tellApp(receiptOf(latest()));
    },
    changePlan: async (plan) => order(plan, false, latest().accountToken)(),
    expire: async () => change({ state: "expired", expiresAt: counter.stamp() }),
    refund: async () => change({ state: "refunded", expiresAt: counter.stamp() }),
    takeNotifications: async () => notifications.splice(0),
    isSettled: async () => acknowledged.has(latest().id),
  };
}
