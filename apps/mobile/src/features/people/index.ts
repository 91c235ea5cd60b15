export { PersonSheet } from "./PersonSheet";
export { useSharingConsent } from "./use-sharing-consent";
