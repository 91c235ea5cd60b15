// `npm run package`: the server, the web app and the migrations in one folder to deploy.
import { join } from "node:path";
import { buildWeb, WEB_DIR } from "./lib/bundle";
import { ROOT } from "./lib/run";
import { writeServerPackage } from "./lib/server-package";

if (!(await buildWeb())) process.exit(1);
const folder = join(ROOT, "dist/server");
await writeServerPackage(folder, WEB_DIR);
console.log(`The package is in ${folder}. Copy it anywhere, then run npm install and npm start.`);
