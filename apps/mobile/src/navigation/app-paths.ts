const SECTIONS = [
  "account",
  "draw",
  "find-friends",
  "game",
  "home",
  "inbox",
  "join",
  "legal",
  "plan",
  "subscribe",
  "test-store",
];

/** The web addresses of the app's screens. The service worker leaves every other to the server. */
export const APP_PATHS = new RegExp(`^/(${SECTIONS.join("|")})(/|\\?|$)|^/(\\?|$)`);
