import {idempotencyKeyField} from '@wdm/domain';
import {z} from 'zod';

export const idempotencyHeader = z.object({'idempotency-key': idempotencyKeyField.optional()});
