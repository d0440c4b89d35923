import {z} from 'zod';
import {ROLES} from '../roles';
import {textField} from './fields';
import {route} from './route';

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', {timeZone}));
  } catch {
    return false;
  }
}

export const settingsSchema = z.object({
  name: textField(200),
  address: textField(500),
  currency: z.string('required').regex(/^[A-Z]{3}$/, 'not_a_currency'),
  timeZone: textField(64).refine(isTimeZone, 'not_a_time_zone'),
  deliveryDays: z.array(z.int('invalid').min(1, 'invalid').max(7, 'invalid')).min(1, 'no_delivery_days').max(7),
  cutOffTime: z.iso.time({precision: -1, error: 'not_a_time'}).nullable(),
  paymentTermsDays: z.int('not_a_number').min(0, 'negative').max(3650, 'invalid'),
  paymentDetails: textField(500).describe('How to pay, printed on each invoice'),
});
export type Settings = z.output<typeof settingsSchema>;

export const settingsRoutes = {
  getSettings: route({
    method: 'GET',
    path: '/settings',
    roles: ROLES,
    summary: 'Read the business settings',
    response: settingsSchema,
  }),
  updateSettings: route({
    method: 'PUT',
    path: '/settings',
    roles: ['manager'],
    summary: 'Change any of the business settings',
    body: settingsSchema.partial(),
    response: settingsSchema,
  }),
};
