import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { BattlefieldId, GameId, UserId } from "@rtgo/shared";

export type TabRoutes = {
  Games: undefined;
  Friends: undefined;
  Battlefields: undefined;
  Account: undefined;
};

/** Every screen and its parameters. They are strings, since a link or an address bar holds them. */
export type Routes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;

  Welcome: undefined;
  Email: { intent: "signUp" | "signIn" };
  /** Signed-out screens write no address, so the password stays in memory, and goes with the app. */
  Code: { email: string; password?: string };
  ResetPassword: { email: string; step?: "code" };
  ProfileSetup: undefined;
  ProfileEdit: undefined;
  DeleteAccount: undefined;
  FindFriends: undefined;
  BlockedPeople: undefined;

  GameDetail: { gameId: GameId };
  /** `copyOf` is the game that is being planned again. */
  GameEditor: { gameId?: GameId; copyOf?: GameId } | undefined;
  InviteFriends: { gameId: GameId; copyOf?: GameId };
  GameLink: { token: string };
  QrCode: { gameId: GameId };
  Notices: undefined;

  BattlefieldEditor: { battlefieldId?: BattlefieldId; draftKey?: string } | undefined;
  LiveMap: { gameId: GameId };

  Paywall: { to?: string } | undefined;
  Legal: { document: string };
  TestStore: undefined;

  Chat: { gameId: GameId; withUserId?: UserId };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
