/** The browser is only a preview, so it reports nothing. */
export const startCrashReports = () => () => {};
