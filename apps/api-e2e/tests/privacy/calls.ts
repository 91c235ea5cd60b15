import { toIso } from "@rtgo/shared";
import { fixAt, packedAt, samplePicture, sampleSiteFile, sampleVoice } from "@rtgo/testing";
import { FEATURE, ROLES } from "./world";

// One row or more for each route and event: a well-formed call, and what each caller is told.
// "ok" is success. A caller who is not listed gets `others`. Signed-out callers are refused on
// every row that is not `open`. `spoils` marks a call after which the world can't be used again.

const all = (outcome) => ({ others: outcome });
const only = (...roles) => ({
  ...Object.fromEntries(roles.map((role) => [role, "ok"])),
  others: "not_found",
});
const invitees = (outcome) => ({
  invited: outcome,
  declined: outcome,
  late: outcome,
  waiting: outcome,
  free: outcome,
  member: outcome,
});

const ANYONE = all("ok");
const VIEWERS = { ...only("organizer"), ...invitees("ok") };
const ORGANIZER = { ...only("organizer"), ...invitees("forbidden") };
const PLAYERS = { ...ORGANIZER, free: "entitlement_required", member: "ok" };
const SUBSCRIBERS = { ...ANYONE, free: "entitlement_required" };
const OPERATOR = all("unauthenticated");

const credentials = () => ({
  email: `${crypto.randomUUID()}@example.org`,
  password: "long enough",
});
const withCode = () => ({ body: { ...credentials(), code: "123456" } });
const planned = (w) => ({ params: { id: w.planned.id } });
const live = (w) => ({ params: { id: w.live.id } });
const ofBattlefield = (w) => ({ params: { id: w.battlefield.id } });
const ofInvitation = (w) => ({ params: { id: w.invitation.id } });
const ofLink = (w) => ({ params: { token: w.link.token } });
const ofMail = (link) => (w) => ({ params: { token: w.mailed[link] } });
const ofRequest = (w) => ({ params: { id: w.request.id } });
const file = (key) => (w) => ({ params: { key: w[key] } });
const suitor = (w) => ({ userId: w.people.suitor.id });
const inGame = (w) => ({ gameId: w.live.id, clientId: crypto.randomUUID() });
const page = () => ({ query: { limit: 50, cursor: undefined } });
const drawing = { name: "Wood", centerLat: 45, centerLng: 4, features: [FEATURE] };
const gameFields = (w) => ({
  title: "Night hike",
  activityType: "hiking",
  startAt: toIso(w.now + 1e9),
  endAt: toIso(w.now + 2e9),
  timeZone: "Europe/Paris",
  notes: "Bring a lamp",
});

const row = (name, outcomes, input = () => ({}), more = {}) => ({ name, outcomes, input, ...more });
const open = (name, outcome, input) => row(name, all(outcome), input, { open: true });
const spoiling = (name, outcomes, input) => row(name, outcomes, input, { spoils: true });

export const EVENT_ROWS = [
  row("game:join", PLAYERS, inGame),
  row("chat:follow", PLAYERS, inGame),
  row("game:leave", ANYONE, inGame),
  row("position", PLAYERS, (w) => ({ ...inGame(w), ...fixAt(w.now) })),
  row("position:batch", PLAYERS, (w) => ({ ...inGame(w), fixes: [fixAt(w.now)] })),
  row("fixes", PLAYERS, (w) => packedAt(w.live.id, w.now)),
  row("marker:add", PLAYERS, (w) => ({
    ...inGame(w),
    name: "Van",
    category: "base",
    lat: 45,
    lng: 4,
  })),
  row("chat:send", PLAYERS, (w) => ({ ...inGame(w), channel: "public", kind: "text", text: "Hi" })),
  row("chat:send", PLAYERS, (w) => ({
    ...inGame(w),
    channel: "private",
    recipientId: w.people.teammate.id,
    kind: "text",
    text: "Hi",
  })),
  row("sharing:off", ANYONE, (w) => ({ ...inGame(w), at: toIso(w.now) })),
  spoiling("marker:remove", { ...PLAYERS, member: "forbidden" }, (w) => ({
    ...inGame(w),
    markerId: w.marker.id,
  })),
];

export const ROUTE_ROWS = [
  open("health", "ok"),
  open("getServerInfo", "ok"),
  open("getSaleTerms", "ok"),
  open("getLocalOperatorToken", "ok"),
  open("register", "ok", () => ({ body: credentials() })),
  open("confirm", "wrong_code", withCode),
  open("login", "unauthenticated", () => ({ body: credentials() })),
  open("requestPasswordReset", "ok", () => ({ body: credentials() })),
  open("resetPassword", "wrong_code", withCode),
  open("createFacebookNonce", "ok"),
  open("loginWithFacebook", "ok", () => ({ body: { token: "local" } })),
  open("refresh", "unauthenticated", () => ({ body: { refreshToken: "unknown" } })),
  open("logout", "ok", () => ({ body: { accessToken: "unknown" } })),

  open("getLinkPreview", "ok", ofLink),
  open("getLinkPage", "ok", ofLink),
  // Whoever holds a link from a player's mail, in a live game, and whoever holds the wrong one.
  open("getAnswerPage", "ok", ofMail("answer")),
  open("getAnswerPage", "not_found", ofMail("unsubscribe")),
  open("answerFromMail", "ok", (w) => ({
    ...ofMail("answer")(w),
    form: { answer: "accepted", version: 1 },
  })),
  open("getUnsubscribePage", "ok", ofMail("unsubscribe")),
  open("unsubscribe", "ok", ofMail("unsubscribe")),
  open("unsubscribe", "not_found", ofMail("answer")),
  open("listLocalMail", "ok", (w) => ({ query: { to: w.people.stranger.email, limit: 50 } })),
  open("getLocalMailbox", "ok", (w) => ({ params: { userId: w.people.stranger.id } })),
  open("getAppleAssociation", "not_found"),
  open("getAndroidAssociation", "not_found"),

  row("listReports", OPERATOR, page),
  row("grantAccess", OPERATOR, (w, me) => ({
    params: { username: me.username },
    body: { until: toIso(w.now + 1e9) },
  })),
  row("grantAccessToAll", OPERATOR, (w) => ({ body: { until: toIso(w.now + 1e9) } })),
  row("revokeAccessFromAll", OPERATOR),
  row("listAccess", OPERATOR, page),
  row("suspendUser", OPERATOR, (w, me) => ({
    params: { username: me.username },
    body: { note: "Spam" },
  })),
  row("unsuspendUser", OPERATOR, (w, me) => ({ params: { username: me.username } })),
  row("revokeAccess", OPERATOR, (w, me) => ({ params: { username: me.username } })),

  row("getMe", ANYONE),
  row("updateMe", ANYONE, (w, me) => ({
    body: {
      username: me.username,
      displayName: "Ridge",
      avatarUrl: null,
      discoverable: false,
      homeLat: 45,
      homeLng: 4,
      homePlaceLabel: "Lyon",
    },
  })),
  row("searchUsers", ANYONE, () => ({
    query: { mode: "username", prefix: "teammate", cursor: undefined },
  })),
  row("searchUsers", ANYONE, () => ({
    query: { mode: "place", lat: 43.2, lng: 5.4, radiusKm: 10, cursor: undefined },
  })),
  row("getMap", ANYONE),
  row("getMapTile", ANYONE, () => ({ params: { z: 0, x: 0, y: 0 } })),
  row("getTownTile", ANYONE, () => ({ params: { z: 5, x: 0, y: 16 } })),
  row("searchPlaces", ANYONE, () => ({ query: { q: "Lyon" } })),
  row("listFriends", ANYONE, page),
  row("listFriendStatuses", SUBSCRIBERS, page),
  row("listBlocked", ANYONE, page),
  row("unblockUser", ANYONE, (w) => ({ params: suitor(w) })),
  row("reportUser", ANYONE, (w) => ({
    body: { ...suitor(w), reason: "spam", details: "Adverts" },
  })),

  row("uploadMedia", ANYONE, () => ({ file: samplePicture() })),
  row("uploadMedia", SUBSCRIBERS, () => ({ file: sampleVoice() })),
  row("getMedia", ANYONE, file("avatar")),
  row("getMedia", only("member"), file("privateVoice")),
  row(
    "getMedia",
    { ...only("member", "organizer"), free: "entitlement_required" },
    file("publicVoice"),
  ),

  row("getEntitlement", ANYONE),
  row("submitProof", all("proof_rejected"), () => ({ body: { proof: "made up" } })),

  row("listBattlefields", ANYONE, page),
  row("createBattlefield", ANYONE, () => ({ body: drawing })),
  row("importSiteFile", ANYONE, () => ({ file: sampleSiteFile() })),
  row("getBattlefield", only("organizer"), ofBattlefield),
  row("updateBattlefield", only("organizer"), (w) => ({ ...ofBattlefield(w), body: drawing })),

  row("listGames", ANYONE, page),
  row("listGames", ANYONE, () => ({ query: { view: "open" } })),
  row("createGame", ANYONE, (w) => ({ body: { ...gameFields(w), clientId: crypto.randomUUID() } })),
  row("createGame", only("organizer"), (w) => ({
    body: { ...gameFields(w), battlefieldId: w.battlefield.id },
  })),
  row("getGame", VIEWERS, planned),
  row("getGame", VIEWERS, live),
  row("getGameBattlefield", VIEWERS, live),
  row("getGameCalendar", VIEWERS, planned),
  row("getLastPlayers", ORGANIZER, planned),
  row("getLiveSnapshot", PLAYERS, live),
  row("listMessages", PLAYERS, (w) => ({ ...live(w), ...page() })),
  row("listMessages", PLAYERS, (w) => ({
    ...live(w),
    query: { thread: w.people.teammate.id, afterSeq: 0 },
  })),
  row("deliverEvent", PLAYERS, (w) => ({
    body: { event: "position", payload: { ...inGame(w), ...fixAt(w.now) } },
  })),

  row("listInvitations", ANYONE, page),
  row("getInvitation", only("member", "organizer"), ofInvitation),
  row("getInvitation", only("asked", "organizer"), (w) => ({ params: { id: w.asking.id } })),
  row("markInvitationsSeen", ANYONE, (w) => ({ body: { ids: [w.invitation.id] } })),
  row("answerInvitation", { ...only("member"), organizer: "forbidden" }, (w) => ({
    ...ofInvitation(w),
    body: {
      answer: "accepted",
      version: w.invitation.version,
      clientId: crypto.randomUUID(),
      reason: "",
      phone: { id: "one", turn: 1 },
    },
  })),
  row("undoAnswer", { ...only("member"), organizer: "forbidden" }, (w) => ({
    ...ofInvitation(w),
    body: { answerClientId: crypto.randomUUID(), madeAt: toIso(w.now) },
  })),
  row("remindInvitees", ORGANIZER, planned),
  row("sendOrganizerMessage", ORGANIZER, (w) => ({
    ...planned(w),
    body: { text: "The ford is flooded", clientId: "ford" },
  })),
  row("getGameLink", ORGANIZER, live),
  row("putGameLink", ORGANIZER, (w) => ({
    ...live(w),
    body: { autoApprove: false, replaces: "old" },
  })),
  row("deleteGameLink", ORGANIZER, planned),
  row("getLinkedGame", ANYONE, ofLink),
  row("getLinkRequest", only("asked"), live),
  row("listLinkRequests", ANYONE, page),
  row("listNotices", ANYONE, page),
  row("markNoticesShown", ANYONE, () => ({ body: { ids: [crypto.randomUUID()] } })),
  row("markNoticesRead", ANYONE, (w) => ({ body: { gameId: w.live.id } })),

  spoiling("updateGame", ORGANIZER, (w) => ({ ...planned(w), body: gameFields(w) })),
  spoiling("invite", ORGANIZER, (w) => ({
    body: { gameId: w.planned.id, inviteeIds: [w.people.friend.id] },
  })),
  spoiling("approveRequests", ORGANIZER, (w) => ({
    ...planned(w),
    body: { invitationIds: [w.asking.id], letIn: false },
  })),
  spoiling("removeInvitee", { ...only("organizer"), member: "forbidden" }, ofInvitation),
  spoiling(
    "acceptLink",
    {
      ...ANYONE,
      removed: "invitation_removed",
      blocked: "invitation_removed",
      organizer: "forbidden",
    },
    (w) => ({ ...ofLink(w), body: { clientId: crypto.randomUUID() } }),
  ),
  spoiling("startGame", ORGANIZER, planned),
  spoiling("endGame", ORGANIZER, live),
  spoiling("deleteGame", ORGANIZER, planned),
  spoiling("deleteBattlefield", only("organizer"), ofBattlefield),
  spoiling(
    "requestFriend",
    { ...ANYONE, blocked: "not_found", organizer: "invalid_input" },
    (w) => ({
      body: { userId: w.people.organizer.id },
    }),
  ),
  spoiling("acceptFriend", only("organizer"), ofRequest),
  spoiling("acceptFriends", ANYONE, (w) => ({ body: { ids: [ofRequest(w).params.id] } })),
  spoiling("declineFriend", only("organizer"), ofRequest),
  spoiling("removeFriend", only("organizer"), ofRequest),
  spoiling("blockUser", ANYONE, (w) => ({ body: suitor(w) })),
  spoiling("setLocalEntitlement", ANYONE, (w) => ({
    body: { active: true, expiresAt: toIso(w.now + 1e9) },
  })),
  spoiling("deleteMe", ANYONE, (w, me) => ({ body: { username: me.username } })),
];

export const expectedOf = ({ outcomes }) =>
  Object.fromEntries(ROLES.map((role) => [role, outcomes[role] ?? outcomes.others]));
