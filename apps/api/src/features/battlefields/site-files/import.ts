import { once } from "node:events";
import { unescape } from "node:querystring";
import { Worker } from "node:worker_threads";
import { LIMITS, Refusal, SECOND, type SiteImport } from "@rtgo/shared";
import pLimit from "p-limit";
import { siteFileRefusal } from "./refusals";
import type { WorkerAnswer } from "./site-file-worker";

/** Bun takes this for the `.ts` file in a checkout. The package has it built beside the server. */
const WORKER_URL = new URL("./site-file-worker.js", import.meta.url);
const TIMEOUT_MS = 20 * SECOND;
const MAX_WAITING = 20;

/** For the whole process, so that imports never take more than one core. */
const oneAtATime = pLimit(1);

async function readInWorker(file: File): Promise<WorkerAnswer> {
  const bytes = await file.bytes();
  const worker = new Worker(WORKER_URL, {
    // React Native percent-encodes the name.
    workerData: { bytes, fileName: unescape(file.name ?? "") },
    transferList: [bytes.buffer],
  });
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  try {
    return (await once(worker, "message", { signal }))[0];
  } catch (error) {
    throw signal.aborted ? siteFileRefusal("site_file_too_slow") : error;
  } finally {
    await worker.terminate();
  }
}

/** Reads on a thread of its own, so that live games do not wait for it. */
export async function importSiteFile(file: File): Promise<SiteImport> {
  if (file.size > LIMITS.siteFileBytes) throw siteFileRefusal("site_file_too_large");
  if (oneAtATime.pendingCount >= MAX_WAITING) {
    throw new Refusal("unavailable", "Too many files are being read. Try again in a minute.");
  }
  const answer = await oneAtATime(readInWorker, file);
  if ("code" in answer) throw new Refusal(answer.code, answer.message, answer);
  return answer;
}
