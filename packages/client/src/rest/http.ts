import { type CallParts, type Endpoint, type ErrorBody, fillPath, Refusal } from "@rtgo/shared";
import axios, { type AxiosResponse } from "axios";
import { NoConnection, toRefusal } from "../common/failures";
import { isWorthTrying } from "../connection/network";
import type { NetworkSignal } from "../ports";

export interface DownloadedFile {
  bytes: Uint8Array<ArrayBuffer>;
  type: string;
}

export type Http = (endpoint: Endpoint, parts: CallParts, token?: string) => Promise<unknown>;

interface HttpOptions {
  baseUrl: string;
  network: NetworkSignal;
  timeoutMs: number;
}

/** Files are slow on a weak signal, and a sign-in waits its turn when a whole venue signs in. */
function timeoutFactor({ upload, response, rate }: Endpoint): number {
  if (upload || response === "file") return 8;
  return rate === "signIn" ? 4 : 1;
}

function toForm(file: Blob): FormData {
  const form = new FormData();
  form.append("file", file, "upload");
  return form;
}

function readAnswer(endpoint: Endpoint, { status, data, headers }: AxiosResponse): unknown {
  const type = String(headers["content-type"]);
  const isFile = endpoint.response === "file";
  if (status === 204) return undefined;
  if (isFile && status === 200) return { bytes: new Uint8Array(data), type };
  if (type.includes("json")) {
    const json: { error?: ErrorBody } = isFile ? JSON.parse(new TextDecoder().decode(data)) : data;
    if (status < 300 && typeof json === "object") return json;
    if (json?.error?.code) throw toRefusal(json.error);
  }
  // Something in between answered: a proxy, or a campsite's Wi-Fi page.
  if (status === 413) throw new Refusal("too_large", "The request is too large");
  throw new NoConnection();
}

export function createHttp({ baseUrl, network, timeoutMs }: HttpOptions): Http {
  // XHR comes first because Expo's fetch can't upload a file by its uri.
  const transport = axios.create({
    baseURL: baseUrl,
    adapter: ["xhr", "fetch"],
    validateStatus: null,
  });

  return async (endpoint, { params, query, body, file }, token) => {
    if (!isWorthTrying(network)) throw new NoConnection();
    const isDownload = endpoint.response === "file";
    const response = await transport
      .request({
        method: endpoint.method,
        url: fillPath(endpoint.path, params),
        params: query,
        data: file ? toForm(file) : body,
        headers: {
          Authorization: token && `Bearer ${token}`,
          // Left to itself on a phone, axios would label the form as URL-encoded.
          ...(file && { "Content-Type": "multipart/form-data" }),
        },
        responseType: isDownload ? "arraybuffer" : undefined,
        timeout: timeoutMs * timeoutFactor(endpoint),
      })
      .catch(() => {
        // The cause is dropped because it holds the token and the body.
        throw new NoConnection();
      });
    return readAnswer(endpoint, response);
  };
}
