import {
  type CallInput,
  type CallParts,
  type CallResult,
  type Endpoint,
  type EndpointName,
  ENDPOINTS,
  type Endpoints,
} from "@rtgo/shared";
import { isRefusal } from "../common/failures";
import type { DownloadedFile, Http } from "./http";

type Upload<E> = E extends { upload: true } ? { file: Blob } : unknown;

/** A part whose fields are all optional may be left out. */
type Loosened<Parts> = {
  [P in keyof Parts as object extends Parts[P] ? never : P]: Parts[P];
} & Partial<Parts>;

export type ApiInput<Name extends EndpointName> = Loosened<CallInput<Endpoints[Name]>> &
  Upload<Endpoints[Name]>;

export type ApiArgs<Name extends EndpointName> =
  object extends ApiInput<Name> ? [input?: ApiInput<Name>] : [input: ApiInput<Name>];

export type ApiResult<Name extends EndpointName> = Endpoints[Name] extends { response: "file" }
  ? DownloadedFile
  : CallResult<Endpoints[Name]>;

/** One function for each REST call. Each throws a `Refusal` or `NoConnection`. */
export type Api = {
  [Name in EndpointName]: (...args: ApiArgs<Name>) => Promise<ApiResult<Name>>;
};

export interface Credentials {
  accessToken(): string;
  /** Gets a token newer than the one that the server turned down. */
  renew(rejectedToken: string): Promise<void>;
}

export function createApi(http: Http, credentials?: Credentials): Api {
  async function call(endpoint: Endpoint, parts: CallParts = {}) {
    if (!credentials || endpoint.access === "open") return http(endpoint, parts);
    const token = credentials.accessToken();
    try {
      return await http(endpoint, parts, token);
    } catch (error) {
      if (!isRefusal(error, "unauthenticated")) throw error;
      await credentials.renew(token);
      return http(endpoint, parts, credentials.accessToken());
    }
  }

  return Object.fromEntries(
    Object.entries(ENDPOINTS).map(([name, endpoint]) => [
      name,
      (parts?: CallParts) => call(endpoint, parts),
    ]),
  ) as unknown as Api;
}
