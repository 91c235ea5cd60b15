type PermissionCall = () => Promise<{ granted: boolean }>;

/** Asks only for what is missing: on Android a request pauses the app, even one that shows nothing. */
export const isAllowed = async (check: PermissionCall, request: PermissionCall) =>
  (await check()).granted || (await request()).granted;
