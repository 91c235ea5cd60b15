export type * from "./billing";
export type { CheckoutState } from "./checkout";
export type { Gate } from "./gate";
export { createLocalBilling, TEST_OUTCOMES } from "./local-billing";
export * from "./offer";
