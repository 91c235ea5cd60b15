import { LINK_PAGE_PATH, Refusal } from "@rtgo/shared";
import type { Config } from "../../core/config";

const notSet = (setting: string) => new Refusal("not_found", `This server has no ${setting}`);

export function appleAssociation({ APP_ID, APPLE_TEAM_ID }: Config): Response {
  if (!APPLE_TEAM_ID) throw notSet("APPLE_TEAM_ID");
  const app = {
    appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`],
    components: [{ "/": `${LINK_PAGE_PATH}*` }],
  };
  return Response.json({ applinks: { details: [app] } });
}

export function androidAssociation({ APP_ID, ANDROID_CERT_SHA256 }: Config): Response {
  if (!ANDROID_CERT_SHA256) throw notSet("ANDROID_CERT_SHA256");
  return Response.json([
    {
      relation: ["delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: APP_ID,
        sha256_cert_fingerprints: ANDROID_CERT_SHA256,
      },
    },
  ]);
}
