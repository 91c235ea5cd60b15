import { forgetExpiredSignIns } from "../auth/jobs";
import { warnOfEndingTrials } from "../entitlements/trial-notice";
import { forgetOldReports } from "../friends/reports";
import { endOverdueGames } from "../games/lifecycle";
import { sendDueReminders } from "../invitations/reminders";
import { purgePositions } from "../live/purge";
import { deleteUnusedUploads } from "../media/jobs";
import { forgetOldNotices } from "../notices/inbox";
import type { Job } from "./job";

export const JOBS: Job[] = [
  endOverdueGames,
  sendDueReminders,
  warnOfEndingTrials,
  forgetOldNotices,
  forgetOldReports,
  forgetExpiredSignIns,
  deleteUnusedUploads,
  purgePositions,
];
