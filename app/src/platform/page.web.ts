/** The next user starts at their own home, not at the last one's page. */
export function forgetAddress() {
  window.history.replaceState(null, '', '/app/');
  document.title = originalTitle;
}

const originalTitle = document.title;

export function setPageLanguage(locale: string) {
  document.documentElement.lang = locale;
}

/** Has the browser ask before a reload or a close, until the returned function is called. */
export function warnBeforeUnload(): () => void {
  const warn = (event: Event) => event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}
