import {z} from 'zod';
import {editOf} from '../edits';
import {ROLES} from '../roles';
import {taxIdField, taxRateField, textField} from './fields';
import {route} from './route';

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', {timeZone}));
  } catch {
    return false;
  }
}

const settingsInput = z.object({
  name: textField(200),
  address: textField(500),
  currency: z.string('required').regex(/^[A-Z]{3}$/, 'not_a_currency'),
  timeZone: textField(64).refine(isTimeZone, 'not_a_time_zone'),
  deliveryDays: z.array(z.int('invalid').min(1, 'invalid').max(7, 'invalid')).min(1, 'no_delivery_days').max(7),
  cutOffTime: z.iso.time({precision: -1, error: 'not_a_time'}).nullable(),
  paymentTermsDays: z.int('not_a_number').min(0, 'negative').max(3650, 'invalid'),
  paymentDetails: textField(500).describe('How to pay, printed on each invoice'),
  taxId: taxIdField,
  taxRate: taxRateField.describe('In percent, for products without a rate of their own'),
});

/** The defaults are for a phone that kept the settings from before these fields. */
export const settingsSchema = settingsInput.extend({
  taxId: settingsInput.shape.taxId.default(''),
  taxRate: settingsInput.shape.taxRate.default('0'),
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
    body: editOf(
      settingsInput
        .extend({
          keepPrices: z
            .boolean()
            .describe('Accepts that prices with decimals keep their figures in a currency that has none'),
        })
        .partial(),
    ),
    response: settingsSchema,
  }),
};
