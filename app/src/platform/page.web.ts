const TRAIL_KEY = 'trail';

/** The addresses of the open screens, from the lowest. Each browser tab keeps its own over a reload. */
export const keepTrail = (addresses: string[]) => sessionStorage.setItem(TRAIL_KEY, addresses.join('\n'));

export const keptTrail = (): string[] => sessionStorage.getItem(TRAIL_KEY)?.split('\n') ?? [];

/** The next user starts at their own home, not at the last one's page. */
export function forgetAddress() {
  window.history.replaceState(null, '', '/app/');
  document.title = originalTitle;
  sessionStorage.removeItem(TRAIL_KEY);
}

const originalTitle = document.title;

export function setPageTitle(title: string) {
  document.title = title;
}

export function setPageLanguage(locale: string) {
  document.documentElement.lang = locale;
}

/** Has the browser ask before a reload or a close, until the returned function is called. */
export function warnBeforeUnload(): () => void {
  const warn = (event: Event) => event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}
