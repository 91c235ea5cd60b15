import { type EndpointName, ENDPOINTS } from "@rtgo/shared";

type Handler = (send: () => Promise<Response>) => Promise<Response> | Response;

const realFetch = globalThis.fetch;
const handlers = new Map<EndpointName, Handler>();

function isCallTo(name: EndpointName, { method, url }: Request) {
  const endpoint = ENDPOINTS[name];
  const path = new RegExp(`^${endpoint.path.replace(/{\w+}/g, "[^/]+")}$`);
  return endpoint.method === method.toLowerCase() && path.test(new URL(url).pathname);
}

// The app sends a Request, and `world` an address.
globalThis.fetch = async (request, init) => {
  const send = () => realFetch(request, init);
  const found = request instanceof Request && [...handlers].find(([to]) => isCallTo(to, request));
  return found ? found[1](send) : send();
};

/** Stands between the phones and one endpoint until the test ends. With no handler, it steps aside. */
export function intercept(name: EndpointName, handler?: Handler) {
  if (handler) handlers.set(name, handler);
  else handlers.delete(name);
}

/** For `intercept`: the call is lost. */
export const lose = () => Promise.reject(new TypeError("Network request failed"));

/** The next call reaches the server, and its answer is lost. */
export const loseNextAnswer = (name: EndpointName) =>
  intercept(name, (send) => {
    intercept(name);
    return send().then(lose);
  });

afterEach(() => handlers.clear());
