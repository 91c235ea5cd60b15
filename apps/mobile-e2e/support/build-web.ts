import { execFileSync } from "node:child_process";
import { BUN, ROOT } from "./paths";

export default function buildWeb() {
  execFileSync(BUN, ["scripts/build-web.ts"], { cwd: ROOT, stdio: "inherit" });
}
