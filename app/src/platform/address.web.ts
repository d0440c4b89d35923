/** The next user starts at their own home, not at the last one's page. */
export function forgetAddress() {
  window.history.replaceState(null, '', '/app/');
}
