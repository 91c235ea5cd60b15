import { type CallParts, type Endpoint, type ErrorBody, fillPath, Refusal } from "@rtgo/shared";
import axios, { type AxiosResponse } from "axios";
import { NoConnection, toRefusal } from "../common/failures";
import { isWorthTrying } from "../connection/network";
import type { Device } from "../ports";

export interface DownloadedFile {
  bytes: Uint8Array<ArrayBuffer>;
  type: string;
}

export type Http = (endpoint: Endpoint, parts: CallParts, token?: string) => Promise<unknown>;

interface HttpOptions {
  baseUrl: string;
  device: Pick<Device, "network" | "foreground">;
  /** How long a call may go with no byte sent or received. */
  timeoutMs: number;
}

/** A file can pause long in the system's buffers, and a sign-in waits its turn when a whole venue signs in. */
function timeoutFactor({ upload, response, rate }: Endpoint): number {
  if (upload || response === "file") return 8;
  return rate === "signIn" ? 4 : 1;
}

/** Aborts a transfer that has made no progress for `timeoutMs`. */
function watchProgress(timeoutMs: number) {
  const stalled = new AbortController();
  let timer = setTimeout(() => stalled.abort(), timeoutMs);
  let stopped = false;
  return {
    signal: stalled.signal,
    onProgress() {
      clearTimeout(timer);
      if (!stopped) timer = setTimeout(() => stalled.abort(), timeoutMs);
    },
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}

function toForm(file: Blob): FormData {
  const form = new FormData();
  form.append("file", file, file instanceof File ? file.name : "upload");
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

export function createHttp({ baseUrl, device, timeoutMs }: HttpOptions): Http {
  // XHR comes first because Expo's fetch can't upload a file by its uri.
  const transport = axios.create({
    baseURL: baseUrl,
    adapter: ["xhr", "fetch"],
    validateStatus: null,
  });

  return async (endpoint, { params, query, body, file }, token) => {
    if (!isWorthTrying(device.network)) throw new NoConnection();
    const isDownload = endpoint.response === "file";
    const waitMs = timeoutMs * timeoutFactor(endpoint);
    const { signal, onProgress, stop } = watchProgress(waitMs);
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
        signal,
        onUploadProgress: onProgress,
        onDownloadProgress: onProgress,
        // A backgrounded app's timers stand still, so there the system's own must end the call.
        timeout: device.foreground.current() ? undefined : waitMs,
      })
      .finally(stop)
      .catch(() => {
        // The cause is dropped because it holds the token and the body.
        throw new NoConnection();
      });
    return readAnswer(endpoint, response);
  };
}
