import type { userEndpoints } from "@rtgo/shared";
import type { Handlers } from "../http/handlers";
import { loadUser, updateProfile } from "./profile";

export const userRoutes: Handlers<typeof userEndpoints> = {
  getMe: ({ ctx, userId }) => loadUser(ctx, userId),
  updateMe: ({ ctx, userId, body }) => updateProfile(ctx, userId, body),
};
