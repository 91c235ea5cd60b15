import { MINUTE } from "@rtgo/shared";
import { CAST } from "./cast";
import { startRoutine } from "./routine";
import { demoLink, keepSchedule } from "./schedule";
import type { Running, Stage } from "./stage";
import { asStandInUser, befriend, type Team } from "./stand-in";
import { startTeammate } from "./teammate";

/** Fills a local server with simulated teammates. It settles once the first invitations are out. */
export async function startDemo(stage: Stage): Promise<Running & { linkUrl?: string }> {
  await using parts = new AsyncDisposableStack();

  const members = [];
  for (const [name, role] of Object.entries(CAST)) {
    const { account, stop } = await startTeammate(stage, role);
    parts.defer(stop);
    for (const [, earlier] of members) await befriend(earlier, account);
    members.push([name, account] as const);
  }
  const team = Object.fromEntries(members) as Team;

  // Also brings back a stand-in user whose account was deleted.
  await asStandInUser(stage, team, () => {});
  await keepSchedule(stage, team);

  const schedule = startRoutine(stage, MINUTE, () => keepSchedule(stage, team));
  parts.defer(schedule.stop);
  team.falcon.connection.on("refresh", schedule.hurry);

  const linkUrl = await demoLink(stage, team);
  const running = parts.move();
  return { linkUrl, stop: () => running.disposeAsync() };
}
