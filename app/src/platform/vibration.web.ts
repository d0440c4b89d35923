const PATTERNS_MS = {tap: [50], warning: [50, 100, 50], error: [300]};

export function vibrate(kind: keyof typeof PATTERNS_MS): void {
  // Safari cannot vibrate, and Chrome logs an error if asked to before the page has been touched.
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(PATTERNS_MS[kind]);
}
