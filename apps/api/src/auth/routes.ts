import type { authEndpoints } from "@rtgo/shared";
import type { Handlers } from "../http/handlers";
import { confirm, login, register, requestPasswordReset, resetPassword } from "./email-sign-in";
import { createNonce, loginWithFacebook } from "./facebook-sign-in";
import { endSession, refreshSession } from "./sessions";

export const authRoutes: Handlers<typeof authEndpoints> = {
  register: ({ ctx, body }) => register(ctx, body.email, body.password),
  confirm: ({ ctx, body }) => confirm(ctx, body),
  login: ({ ctx, body }) => login(ctx, body.email, body.password),
  requestPasswordReset: ({ ctx, body }) => requestPasswordReset(ctx, body.email),
  resetPassword: ({ ctx, body }) => resetPassword(ctx, body),
  createFacebookNonce: async ({ ctx }) => ({ nonce: await createNonce(ctx) }),
  loginWithFacebook: ({ ctx, body }) => loginWithFacebook(ctx, body.token),
  refresh: ({ ctx, body }) => refreshSession(ctx, body.refreshToken),
  logout: ({ ctx, body }) => endSession(ctx, body.refreshToken),
};
