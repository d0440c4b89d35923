export const builtInServerUrl = window.location.origin;
export const canChangeServer = false;

export function watchNetwork(_healthUrl: string, onChange: (connected: boolean) => void): () => void {
  const report = () => onChange(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
  return () => {
    window.removeEventListener('online', report);
    window.removeEventListener('offline', report);
  };
}
