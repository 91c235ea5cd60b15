import { COORDINATE_PROBLEMS, SITE_FILE_PROBLEMS } from "@rtgo/shared";

/** For a refusal whose `reason` says more than its code. `most` is the limit of that name. */
export const reasons = {
  ...COORDINATE_PROBLEMS,
  ...SITE_FILE_PROBLEMS,
  account_suspended: "This account is suspended. Contact the people who run this service.",
  not_going:
    "The map and the chat are for those who are going. Open the game to see or give your answer.",
  organizerMessagesPerDay: "You can send {{most}} messages a day about one game. Try again later.",
  friends: "Your list is full: {{most}} friends and sent requests.",
  playersPerGame:
    "A game has at most {{most}} players, counting the organizer and those who declined.",
  requestsPerGame: "{{most}} people are already asking to join. Try again later.",
  markersPerGame: "A game has at most {{most}} markers. Remove one first.",
  featuresPerBattlefield: "A battlefield holds at most {{most}} features.",
  verticesPerBattlefield: "A battlefield holds at most {{most}} corners in all.",
  battlefieldsPerUser: "You can keep {{most}} battlefields. Delete one first.",
  verticesPerUser:
    "Your battlefields can hold {{most}} corners in all. Simplify or delete one first.",
  gamesPerDay: "You can create {{most}} games a day. Try again tomorrow.",
  reportsPerDay: "You can send {{most}} reports a day. Try again tomorrow.",
  uploadsPerDay: "You can send {{most}} photos and recordings a day. Try again tomorrow.",
  uploadBytesPerDay: "You can send 200 MB of photos and recordings a day. Try again tomorrow.",
} as const;
