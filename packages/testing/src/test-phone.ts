import {
  type Account,
  type Client,
  type ClientOptions,
  createClient,
  createSimulatedDevice,
  type SimulatedDevice,
  type DeviceFix,
} from "@rtgo/client";
import type { Clock, LatLng } from "@rtgo/shared";
import { eventually } from "./eventually";

export interface TestPhone {
  device: SimulatedDevice;
  /** Both are replaced when the app is launched again. */
  readonly client: Client;
  readonly account: Account;
  /** What the app would have sent to the crash reporter. */
  errors: unknown[];
  online(): Promise<void>;
  /** Gives the app a fix taken now, and waits until it has sent what it can. */
  moveTo(place: LatLng & Partial<DeviceFix>): Promise<void>;
  /** Ends the app with no warning. Storage and the GPS stay as they are. */
  kill(): Promise<void>;
  /** A cold start, after killing the app if it runs. */
  launch(): Promise<void>;
}

export type TestPhoneOptions = Partial<Omit<ClientOptions, "device">> & {
  device?: SimulatedDevice;
};

/**
 * The real client on a simulated device, signed in as `user`, or else as whoever the device
 * remembers. It shares the server's clock unless given one.
 */
export async function startPhone(
  server: { url: string; clock: Clock },
  user: { email: string; password: string } | null,
  { device = createSimulatedDevice(), clock = server.clock, ...options }: TestPhoneOptions = {},
): Promise<TestPhone> {
  const errors: unknown[] = [];
  const onError = (error: unknown) => errors.push(error);
  const start = () => createClient({ baseUrl: server.url, onError, ...options, device, clock });
  let client = start();

  const phone: TestPhone = {
    device,
    errors,
    get client() {
      return client;
    },
    get account() {
      const { account, status } = client.session.getState();
      if (!account) throw new Error(`The phone is ${status}`);
      return account;
    },
    online: () =>
      eventually(() => {
        const { status } = phone.account.connection.store.getState();
        if (status !== "online") throw new Error(`The phone is ${status}`);
      }),
    moveTo: (place) =>
      device.location.deliver({
        accuracyM: 5,
        speedMps: null,
        headingDeg: null,
        takenAt: clock.now(),
        ...place,
      }),
    kill: () => client.dispose(),
    async launch() {
      await client.dispose();
      client = start();
      await client.ready;
    },
  };
  await client.ready;
  if (user) {
    const { email, password } = user;
    await client.signIn(await client.api.login({ body: { email, password } }));
  }
  return phone;
}
