export type * from "./billing";
export type { CheckoutState } from "./checkout";
export type { Gate, Shop } from "./gate";
export { createLocalBilling, TEST_OUTCOMES, type TestOutcome } from "./local-billing";
export * from "./offer";
