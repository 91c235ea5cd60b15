import { clearInitialURL, getLinkingURL } from "expo-linking";

/** The last link that opened the app, also one that arrived while nobody was signed in. */
export const incomingLink = getLinkingURL;

export const forgetIncomingLink = clearInitialURL;
