import { createClient } from "@rtgo/client";
import { systemClock } from "@rtgo/shared";
import { notifyFromPocket } from "../features/chat/pocket-notifications";
import { withSimulatedWalk } from "../features/demo/simulated-walk";
import { startI18n } from "../i18n";
import { createCrashReporter, createDevice, tileStore, voiceFiles } from "../native";
import { serverUrl } from "./server-url";

export type Services = ReturnType<typeof createServices>;

/** The composition root. It uses no React: the background task runs on it with no screen. */
export function createServices() {
  startI18n();
  const crashReporter = createCrashReporter();
  const device = createDevice();
  const walk = withSimulatedWalk(device.location, systemClock);
  const client = createClient({
    baseUrl: serverUrl,
    device: { ...device, location: walk.location },
    recordings: voiceFiles,
    tileStore,
    clock: systemClock,
    onError: crashReporter.report,
  });
  client.session.subscribe(({ account }) => crashReporter.setUser(account?.userId ?? null));
  client.session.subscribe(({ account }, before) => {
    if (account && account !== before.account) notifyFromPocket(account);
  });
  return { client, crashReporter, walk };
}
