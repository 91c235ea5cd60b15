import { z } from "zod";
import type { Device } from "../ports";
import type { Api } from "../rest/api";
import { decodeRecord, encodeRecord } from "../storage/records";

const KEY = "rtgo.farewells";

/**
 * The sessions that were signed out of here, until the server has ended them too. Only their access
 * tokens are kept, which soon open nothing.
 */
export function createFarewells(api: Api, device: Device, report: (error: unknown) => void) {
  const { secrets, network, foreground } = device;
  const read = async () => decodeRecord(await secrets.getItem(KEY), z.array(z.string())) ?? [];
  let edits = Promise.resolve();

  function edit(change: (tokens: string[]) => string[]) {
    edits = edits
      .then(async () => {
        const tokens = change(await read());
        await (tokens.length > 0
          ? secrets.setItem(KEY, encodeRecord(tokens))
          : secrets.removeItem(KEY));
      })
      .catch(report);
    return edits;
  }

  async function tellServer(accessToken: string) {
    await api.logout({ body: { accessToken } });
    await edit((tokens) => tokens.filter((token) => token !== accessToken));
  }

  const retry = () =>
    read()
      .then((tokens) => Promise.all(tokens.map(tellServer)))
      .catch(report);
  const subscriptions = [network, foreground].map((signal) =>
    signal.onChange((isOn) => isOn && void retry()),
  );

  return {
    retry,
    /** Settles once it is stored, without waiting for the server. */
    async add(accessToken: string) {
      await edit((tokens) => [...tokens, accessToken]);
      tellServer(accessToken).catch(report);
    },
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
