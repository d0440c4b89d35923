import {randomUUID} from 'expo-crypto';
import {screenTitle} from '../navigation/screenTitle';
import {useConnection} from '../store/connection';
import {useDoubts, type Attempt} from '../store/doubts';
import {useSession} from '../store/session';
import {callApi, requestFor, type ApiInput, type ApiResponse, type RouteName} from './api';
import {ApiError} from './ApiError';
import {findOut, forgetAttempt, noteAttempt, tellOutcome} from './lostAnswers';

const HARMLESS_TWICE: RouteName[] = ['changePassword', 'updateMe', 'readNotification', 'readAllNotifications'];

/** Each write that is on its way, and whether its form is still open. */
const onTheirWay = new Map<Attempt, () => boolean>();

const nobodyIsWaiting = new Promise<never>(() => undefined);

function newAttempt(route: RouteName, url: string): Attempt {
  const userId = useSession.getState().user?.id ?? '';
  return {key: randomUUID(), userId, route, url, screen: screenTitle(), at: new Date().toISOString()};
}

function mayRepeatAnother({route, url}: Attempt): boolean {
  const leftBehind = [...onTheirWay].filter(([, isAwaited]) => !isAwaited()).map(([attempt]) => attempt);
  return [...useDoubts.getState().attempts, ...leftBehind].some(other => other.route === route && other.url === url);
}

async function recover(attempt: Attempt, isAwaited: () => boolean): Promise<unknown> {
  const outcome = await findOut(attempt);
  if (!outcome) return nobodyIsWaiting;
  const {saved, answer, late} = outcome;
  if (!isAwaited() || (saved && (late || answer === null))) tellOutcome(outcome);
  else forgetAttempt(attempt);
  // A form that has closed must not go on to navigate.
  if (!isAwaited()) return nobodyIsWaiting;
  if (answer === null) throw new ApiError(saved ? 'saved_before' : 'not_saved', null, '');
  return answer;
}

/** Sends a write, and settles only when it is known whether it was saved. That question outlives a restart. */
export async function sendOnce<Name extends RouteName>(
  name: Name,
  input: ApiInput<Name>,
  isAwaited: () => boolean,
): Promise<ApiResponse<Name>> {
  if (HARMLESS_TWICE.includes(name)) return callApi(name, input);
  const attempt = newAttempt(name, requestFor(name, input).url);
  if (mayRepeatAnother(attempt)) throw new ApiError('still_in_doubt', null, '');
  // What is never sent raises no doubt.
  if (!useConnection.getState().online) await callApi('health', {});

  onTheirWay.set(attempt, isAwaited);
  await noteAttempt(attempt);
  try {
    const answer = await callApi(name, input, {idempotencyKey: attempt.key}).finally(() => onTheirWay.delete(attempt));
    forgetAttempt(attempt);
    return answer;
  } catch (error) {
    if ((error as ApiError).code === 'offline') return (await recover(attempt, isAwaited)) as ApiResponse<Name>;
    forgetAttempt(attempt);
    throw error;
  }
}
