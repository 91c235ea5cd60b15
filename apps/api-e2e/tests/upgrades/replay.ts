import { ENDPOINTS } from "@rtgo/shared";
import { request } from "@rtgo/testing";

/** Links begin with it, whatever port the server has. */
export const PUBLIC_URL = "https://games.example.org";

const TIMES_OF_ASKING = ["serverTime", "checkedAt"];
const withoutTimeOfAsking = (key, value) => (TIMES_OF_ASKING.includes(key) ? undefined : value);

/** What each read answers, in a form that depends only on what is stored. */
export async function replay(server, accessToken, reads) {
  const answers = [];
  for (const { name, params } of reads) {
    const response = await request(server.url, name, { params }, accessToken);
    const isPage = ENDPOINTS[name].response === "page";
    if (!response.ok || isPage) answers.push({ status: response.status });
    else if (name === "getMedia")
      answers.push({ hash: Bun.SHA256.hash(await response.bytes(), "hex") });
    else answers.push(JSON.parse(await response.text(), withoutTimeOfAsking));
  }
  return answers;
}
