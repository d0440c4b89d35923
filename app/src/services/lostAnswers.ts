import AsyncStorage from '@react-native-async-storage/async-storage';
import {useConnection} from '../store/connection';
import {attemptSchema, useDoubts, type Attempt} from '../store/doubts';
import {useSession} from '../store/session';
import {callApi} from './api';
import {storedFormat} from './storedFormat';
import {storedValue} from './storedValues';

const PREFIX = 'unanswered:';
const ASK_EVERY_MS = 3000;

export interface Outcome {
  attempt: Attempt;
  saved: boolean;
  /** The answer that was lost, if the server still has it. */
  answer: unknown;
  /** It took more than one try to find out, so the user may have gone on meanwhile. */
  late: boolean;
}

const stored = (key: string) => storedValue(PREFIX + key, storedFormat(attemptSchema));
// A full disk must not stop the write itself.
const ignore = () => undefined;

export const noteAttempt = (attempt: Attempt) => stored(attempt.key).write(attempt).catch(ignore);
export const forgetAttempt = ({key}: Attempt) => stored(key).remove().catch(ignore);

/** The writes that an earlier run of the app sent for this user, and heard nothing of. */
export async function unansweredAttempts(userId: string): Promise<Attempt[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(PREFIX));
  const attempts = await Promise.all(keys.map(key => stored(key.slice(PREFIX.length)).read()));
  return attempts.filter((attempt): attempt is Attempt => attempt?.userId === userId);
}

function nextChance(): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(go, ASK_EVERY_MS);
    const stops = [useConnection.subscribe(({online}) => online && go()), useSession.subscribe(go)];
    function go() {
      clearTimeout(timer);
      stops.forEach(stop => stop());
      resolve();
    }
  });
}

/** Asks until the server answers, whose "not saved" is final. Null if the user signs out first. */
export async function findOut(attempt: Attempt): Promise<Outcome | null> {
  const {token, user} = useSession.getState();
  if (user?.id !== attempt.userId) return null;
  useDoubts.setState(({attempts}) => ({attempts: [...attempts, attempt]}));
  try {
    for (let late = false; useSession.getState().token === token; late = true) {
      const found = await callApi('closeKey', {body: {key: attempt.key}}).catch(ignore);
      if (useSession.getState().token !== token) break;
      if (found) return {attempt, saved: found.used, answer: found.answer, late};
      await nextChance();
    }
    return null;
  } finally {
    useDoubts.setState(({attempts}) => ({attempts: attempts.filter(other => other !== attempt)}));
  }
}

let teller: ((outcome: Outcome) => void) | undefined;

/** Sets who tells the user of an outcome that no open form shows in full. */
export function onLateOutcome(tell: (outcome: Outcome) => void): () => void {
  teller = tell;
  return () => {
    teller = undefined;
  };
}

export const tellOutcome = (outcome: Outcome) => teller?.(outcome);
