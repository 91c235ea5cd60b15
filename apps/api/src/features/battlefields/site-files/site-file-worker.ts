import { parentPort, workerData } from "node:worker_threads";
import { type ErrorBody, Refusal, type SiteImport } from "@rtgo/shared";
import { readSiteFile } from "./read";

export type WorkerAnswer = SiteImport | ErrorBody;

function answer(): WorkerAnswer {
  try {
    return readSiteFile(workerData.bytes, workerData.fileName);
  } catch (error) {
    if (error instanceof Refusal) return error.body;
    throw error;
  }
}

// oxlint-disable-next-line unicorn/require-post-message-target-origin -- a thread has no origin
parentPort?.postMessage(answer());
