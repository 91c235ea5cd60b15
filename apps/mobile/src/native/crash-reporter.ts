/** Takes errors and the user's id, and has no way to take anything else. */
export interface CrashReporter {
  setUser(userId: string | null): void;
  report(error: unknown): void;
}

export const noCrashReports: CrashReporter = { setUser() {}, report() {} };
