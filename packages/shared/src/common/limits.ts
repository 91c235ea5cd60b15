const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  playersPerGame: 500,
  requestsPerGame: 500,
  markersPerGame: 2000,
  featuresPerBattlefield: 500,
  verticesPerBattlefield: 20_000,
  battlefieldsPerUser: 200,
  verticesPerUser: 200_000,
  gamesPerDay: 100,
  organizerMessagesPerDay: 5,
  uploadBytesPerDay: 200 * MEGABYTE,
  friends: 2000,
  photoBytes: 10 * MEGABYTE,
  messageCharacters: 1000,
  voiceBytes: 2 * MEGABYTE,
  voiceSeconds: 60,
  savedMapBytes: 25_000_000,
  jsonBytes: MEGABYTE,
  fixesPerBatch: 500,
  pageItems: 50,
  maxPageItems: 500,
} as const;
