import { createLocalBilling, createSimulatedDevice } from "@rtgo/client";
import { describeBillingContract, serverForTests } from "@rtgo/testing";

const server = serverForTests();

describeBillingContract("the test store", async () => {
  const billing = createLocalBilling(createSimulatedDevice(), server.clock);
  return {
    billing,
    verifier: server.ctx.store!,
    nextPurchase: billing.setOutcome,
    expire: () => billing.setState("expired"),
  };
});
