import { z } from "zod";
import type { EndpointTable } from "../common/endpoint";
import { pageOf, pageQuerySchema, typedText } from "../common/fields";
import { userIdSchema } from "../common/ids";
import { personSchema, usernameParams } from "../users/contract";

export const REPORT_REASONS = [
  "harassment",
  "spam",
  "offensive",
  "impersonation",
  "other",
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

const MAX_SUSPENSION_NOTE_LENGTH = 300;
export const MAX_REPORT_LENGTH = 1000;
/** Also when either account is deleted meanwhile. */
export const REPORT_KEPT_DAYS = 90;

export const newReportSchema = z.object({
  userId: userIdSchema,
  reason: z.enum(REPORT_REASONS),
  details: typedText(0, MAX_REPORT_LENGTH).default(""),
});
export type NewReport = z.infer<typeof newReportSchema>;

export const reportSchema = z
  .object({
    /** Null once the reporter's account is deleted. */
    reporter: personSchema.nullable(),
    /** Of a deleted account, only the id and the username at the time of the report are left. */
    reported: personSchema,
    reportedIsDeleted: z.boolean(),
    reason: z.enum(REPORT_REASONS),
    details: z.string(),
    createdAt: z.string(),
  })
  .meta({ id: "Report" });
export type Report = z.infer<typeof reportSchema>;

export const safetyEndpoints = {
  listBlocked: {
    method: "get",
    path: "/blocks",
    summary: "The people whom the caller has blocked",
    access: "free",
    query: pageQuerySchema,
    response: pageOf(personSchema),
    refreshOn: ["friends"],
  },
  blockUser: {
    method: "post",
    path: "/blocks",
    summary: "Block someone, which also ends a friendship",
    access: "free",
    body: z.object({ userId: userIdSchema }),
  },
  unblockUser: {
    method: "delete",
    path: "/blocks/{userId}",
    summary: "Lift a block. The friendship does not come back.",
    access: "free",
    params: z.object({ userId: userIdSchema }),
  },
  reportUser: {
    method: "post",
    path: "/reports",
    summary: "Report someone to the operator",
    access: "free",
    body: newReportSchema,
  },
  listReports: {
    method: "get",
    path: "/operator/reports",
    summary: "Reports, newest first",
    access: "operator",
    query: pageQuerySchema,
    response: pageOf(reportSchema),
  },
  suspendUser: {
    method: "put",
    path: "/operator/suspensions/{username}",
    summary: "Sign a user out, take them out of live games, and refuse their sign-in with `note`",
    access: "operator",
    params: usernameParams,
    body: z.object({ note: typedText(0, MAX_SUSPENSION_NOTE_LENGTH).optional() }),
  },
  unsuspendUser: {
    method: "delete",
    path: "/operator/suspensions/{username}",
    summary: "Let a suspended user sign in again",
    access: "operator",
    params: usernameParams,
  },
} as const satisfies EndpointTable;
