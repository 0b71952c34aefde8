/** Crashlytics has no browser half. */
export function startCrashReports() {}
