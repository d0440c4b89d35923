import {monotonicFactory} from 'ulid';

const nextUlid = monotonicFactory();

/** Ids rise with time, so `order by id desc` is newest first and an id serves as a cursor. */
export const newId = (): string => nextUlid();
