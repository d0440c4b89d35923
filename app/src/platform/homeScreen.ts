/** Whether this is a tab of a phone's browser, which could become an app on its home screen. */
export const canInstall: boolean = false;

/** Opens the browser's own install dialog. Where it has none, gives the steps that the user has to take. */
export const startInstall = async (): Promise<'safari' | 'browserMenu' | null> => null;
