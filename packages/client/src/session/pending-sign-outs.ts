import pLimit from "p-limit";
import { z } from "zod";
import { retrying } from "../common/retrying";
import { isWorthTrying } from "../connection/network";
import type { ClientOptions } from "../options";
import type { Api } from "../rest/api";
import { decodeRecord, encodeRecord } from "../storage/records";

const KEY = "rtgo.farewells";

/**
 * The sessions that were signed out of here, until the server has ended them too. Only their access
 * tokens are kept, which soon open nothing.
 */
export function createPendingSignOuts(
  { device, clock }: ClientOptions,
  api: Api,
  report: (error: unknown) => void,
) {
  const { secrets, network } = device;
  const read = async () => decodeRecord(await secrets.getItem(KEY), z.array(z.string())) ?? [];
  const oneAtATime = pLimit(1);
  let stopped = false;

  function edit(change: (tokens: string[]) => string[]) {
    return oneAtATime(async () => {
      const tokens = change(await read());
      await (tokens.length > 0
        ? secrets.setItem(KEY, encodeRecord(tokens))
        : secrets.removeItem(KEY));
    }).catch(report);
  }

  async function tellServer() {
    for (const accessToken of await read()) {
      await api.logout({ body: { accessToken } });
      await edit((tokens) => tokens.filter((token) => token !== accessToken));
    }
  }

  const mayRetry = () => isWorthTrying(network) && !stopped;
  const { run: send, cancel: cancelRetry } = retrying(tellServer, { clock, report, mayRetry });
  const stopListening = network.onChange((hasNetwork) => hasNetwork && void send());

  return {
    send,
    /** Settles once it is stored, without waiting for the server. */
    async add(accessToken: string) {
      await edit((tokens) => [...tokens, accessToken]);
      void send();
    },
    stop() {
      stopped = true;
      stopListening();
      cancelRetry();
    },
  };
}
