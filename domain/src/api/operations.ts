import {z} from 'zod';
import {ROLES} from '../roles';
import {route} from './route';

export const idempotencyKeyField = z
  .string('required')
  .min(1, 'required')
  .max(255, 'too_long')
  .refine(key => !key.includes('\0'), 'bad_characters');

/** The most urgent first. */
export const TROUBLE_KINDS = ['writes', 'check', 'upkeep', 'backup', 'disk'] as const;

const troubleSchema = z.object({
  kind: z.enum(TROUBLE_KINDS),
  since: z.string(),
  detail: z.string().describe('For the administrator, in English'),
});
export type Trouble = z.infer<typeof troubleSchema>;

const firstAnswerSchema = z.object({
  used: z.boolean(),
  answer: z.unknown().describe('Null if the key is unused, or your role or company has changed since'),
});
export type FirstAnswer = z.infer<typeof firstAnswerSchema>;

export const operationRoutes = {
  closeKey: route({
    method: 'POST',
    path: '/keys/close',
    roles: ROLES,
    summary: 'Find out what your write with this idempotency key did. If it has not arrived, it will now be refused',
    body: z.object({key: idempotencyKeyField}),
    response: firstAnswerSchema,
  }),
  getServerStatus: route({
    method: 'GET',
    path: '/server-status',
    roles: ['manager'],
    summary: 'What needs the administrator: failing writes or backups, a disk nearly full, or a fault in the books',
    response: z.object({troubles: z.array(troubleSchema)}),
  }),
};
