import type { userEndpoints } from "@rtgo/shared";
import type { Handlers } from "../../core/http/handlers";
import { loadUser } from "../users/load";
import { deleteAccount } from "./deletion";
import { updateProfile } from "./profile";

export const accountRoutes: Handlers<typeof userEndpoints> = {
  getMe: ({ ctx, userId }) => loadUser(ctx, userId),
  updateMe: ({ ctx, userId, body }) => updateProfile(ctx, userId, body),
  deleteMe: ({ ctx, userId, body }) => deleteAccount(ctx, userId, body.username),
};
