/** Fixed when the app is bundled. The default reaches `npm start` from an iOS simulator. */
export const serverUrl: string = process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:8080";
