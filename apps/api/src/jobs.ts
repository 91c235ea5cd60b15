import type { Job } from "./core/jobs/job";
import { deleteUnusedUploads } from "./features/attachments/jobs";
import { forgetExpiredSignIns } from "./features/auth/jobs";
import { warnOfMissingAccess } from "./features/entitlements/access-notice";
import { retryAcknowledgements } from "./features/entitlements/acknowledgement";
import { warnOfEndingTrials } from "./features/entitlements/trial-notice";
import { sendDueReminders } from "./features/games/invitations/reminders";
import { endOverdueGames } from "./features/games/lifecycle";
import { purgePositions } from "./features/live/positions/purge";
import { forgetSentMails } from "./features/mail/sent";
import { forgetOldNotices } from "./features/notices/inbox";
import { forgetOldReports } from "./features/safety/reports";

export const JOBS: Job[] = [
  endOverdueGames,
  sendDueReminders,
  warnOfEndingTrials,
  warnOfMissingAccess,
  retryAcknowledgements,
  forgetOldNotices,
  forgetSentMails,
  forgetOldReports,
  forgetExpiredSignIns,
  deleteUnusedUploads,
  purgePositions,
];
