import type { userEndpoints } from "@rtgo/shared";
import type { Handlers } from "../http/handlers";
import { deleteAccount } from "./deletion";
import { loadUser, updateProfile } from "./profile";

export const userRoutes: Handlers<typeof userEndpoints> = {
  getMe: ({ ctx, userId }) => loadUser(ctx, userId),
  updateMe: ({ ctx, userId, body }) => updateProfile(ctx, userId, body),
  deleteMe: ({ ctx, userId, body }) => deleteAccount(ctx, userId, body.username),
};
