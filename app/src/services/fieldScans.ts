type Listener = (code: string) => void;

let listeners: Listener[] = [];

/** Hears the codes that a keyboard scanner types into a number field, until the returned function is called. */
export function onFieldScan(listener: Listener): () => void {
  listeners = [...listeners, listener];
  return () => {
    listeners = listeners.filter(other => other !== listener);
  };
}

/** Gives the code to the newest listener. False if there is none. */
export function reportFieldScan(code: string): boolean {
  listeners.at(-1)?.(code);
  return listeners.length > 0;
}
