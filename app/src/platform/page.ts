// These concern the browser's page around the app. A phone has none.

export function forgetAddress() {}

export function setPageTitle(_title: string) {}

export function setPageLanguage(_locale: string) {}

export function warnBeforeUnload(): () => void {
  return () => {};
}

export function keepTrail(_addresses: string[]) {}

export const keptTrail = (): string[] => [];
