import type { UserId } from "@rtgo/shared";
import { askToRefresh, type Context } from "../../core/context";

/** Makes every server ask the guard again, and the user's open apps check again. */
export function announceChange(ctx: Context, userId: UserId) {
  ctx.publish("entitlementChanged", { userId });
  askToRefresh(ctx, [userId], "entitlement");
}
