import { type CrashReporter, noCrashReports } from "./crash-reporter";

export const createCrashReporter = (): CrashReporter => noCrashReports;
