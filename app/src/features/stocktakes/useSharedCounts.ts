import {useEffect, useState} from 'react';
import {createStore} from 'zustand';
import {toast} from '../../components/common';
import {translate} from '../../i18n';
import {ApiError} from '../../services/ApiError';
import {oneAtATime} from '../../services/queue/oneAtATime';
import {useSession, useUser} from '../../store/session';
import {warnNotKept} from '../scanning/count/savedCounts';
import type {SaveCounts} from '../scanning/count/Tally';
import {CountBook} from './CountBook';

const SEND_AFTER_MS = 2000;
const LOOK_EVERY_MS = 5000;

/** Keeps a phone's book and the server in step. What is unsent is tried until it arrives, whatever screen is open. */
function share(book: CountBook, userId: string) {
  const state = createStore(() => ({unsent: book.unsentCount, isClosed: false, changedIds: [] as string[]}));
  const inTurn = oneAtATime();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function exchange() {
    clearTimeout(timer);
    timer = undefined;
    if (useSession.getState().user?.id !== userId) return;
    try {
      const refused = await book.send();
      if (refused > 0) toast.error(translate('stocktakes', 'refused', {count: refused}));
      const {productIds, isPosted} = await book.fetchChanges();
      state.setState({changedIds: productIds, isClosed: isPosted});
      if (isPosted && book.unsentCount === 0) await book.forget();
    } catch (error) {
      if (!(error instanceof ApiError)) return warnNotKept();
      if (error.code === 'not_found') await book.forget();
      if (error.code === 'not_found' || error.code === 'stocktake_posted') state.setState({isClosed: true});
    }
    sendSoon();
  }

  const sync = () => inTurn(exchange);

  function sendSoon() {
    state.setState({unsent: book.unsentCount});
    if (book.unsentCount > 0 && !state.getState().isClosed) timer ??= setTimeout(sync, SEND_AFTER_MS);
  }

  const save: SaveCounts = (changes, how) => {
    book.record(changes, how === 'scanned').catch(warnNotKept);
    sendSoon();
  };

  return {book, state, sync, save};
}

export type SharedCounts = ReturnType<typeof share>;

const opened = new Map<string, Promise<SharedCounts>>();

/** A stocktake's counts, with other people's kept fresh while `watching`. Null until the device has been read. */
export function useSharedCounts(stocktakeId: string, watching: boolean): SharedCounts | null {
  const userId = useUser().id;
  const [shared, setShared] = useState<SharedCounts | null>(null);

  useEffect(() => {
    const key = `${userId}:${stocktakeId}`;
    const opening = opened.get(key) ?? CountBook.open(userId, stocktakeId).then(book => share(book, userId));
    opened.set(key, opening);
    opening.then(setShared, warnNotKept);
  }, [userId, stocktakeId]);

  useEffect(() => {
    let isWatched = watching;
    let timer: ReturnType<typeof setTimeout>;
    async function look() {
      await shared?.sync();
      if (shared && isWatched) timer = setTimeout(look, LOOK_EVERY_MS);
    }
    look();
    return () => {
      isWatched = false;
      clearTimeout(timer);
    };
  }, [shared, watching]);

  return shared;
}
