// PostgreSQL plans a named statement once for each connection, and keeps it as long, so names are rationed.
const MAX_NAMES = 400;
const MAX_LENGTH = 3000;

const names = new Map<string, string>();

export function nameStatement(text: string): void {
  if (names.size < MAX_NAMES && text.length <= MAX_LENGTH && !names.has(text)) names.set(text, `s${names.size}`);
}

export const statementName = (text: string): string | undefined => names.get(text);
