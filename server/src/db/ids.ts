import {monotonicFactory} from 'ulid';

// An id is no secret, and the default source of randomness makes a system call for each character.
const nextUlid = monotonicFactory(Math.random);

/** Ids rise with time, so `order by id desc` is newest first and an id serves as a cursor. */
export const newId = (): string => nextUlid();
