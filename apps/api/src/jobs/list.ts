import { forgetExpiredSignIns } from "../auth/jobs";
import type { Job } from "./job";

export const JOBS: Job[] = [forgetExpiredSignIns];
