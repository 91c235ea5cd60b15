import type { Friendship } from "@rtgo/shared";
import type { TestUser } from "./test-user";

export async function befriend(requester: TestUser, addressee: TestUser): Promise<Friendship> {
  const { id } = await requester.call("requestFriend", { body: { userId: addressee.id } });
  return addressee.call("acceptFriend", { params: { id } });
}
