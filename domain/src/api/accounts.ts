import {z} from 'zod';
import {LOCALES} from '../languages';
import {ROLES} from '../roles';
import {nameField, okResponse} from './fields';
import {route} from './route';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 1000;

const passwordField = z.string('required').min(1, 'required').max(MAX_PASSWORD_LENGTH, 'too_long');
export const newPasswordField = passwordField.min(MIN_PASSWORD_LENGTH, 'password_too_short');

export const userSchema = z.object({
  id: z.string(),
  username: z.string(),
  email: z.string().nullable(),
  displayName: z.string(),
  role: z.enum(ROLES),
  partyId: z.string().nullable(),
  partyName: z.string().nullable(),
  active: z.boolean(),
  locale: z.enum(LOCALES),
  pushId: z.null().describe('No push service is used: notifications come over the socket'),
});
export type User = z.output<typeof userSchema>;

export const loginBody = z.object({
  identifier: nameField(254),
  password: passwordField,
  deviceKey: z
    .string()
    .regex(/^[\w-]{43}$/, 'invalid')
    .optional()
    .describe("From this device's last sign-in. With it, a stranger's wrong guesses never make this device wait"),
});
export const changePasswordBody = z.object({currentPassword: passwordField, newPassword: newPasswordField});

/** Lets the app tell this server from any other that answers at an address. */
export const SERVICE_NAME = 'warehouse-delivery-management';

export const accountRoutes = {
  health: route({
    method: 'GET',
    path: '/health',
    roles: 'anyone',
    summary: 'Answer once the server and its database are ready',
    response: okResponse.extend({
      service: z.literal(SERVICE_NAME),
      needsAttention: z.boolean().describe('Whether /server-status lists any trouble'),
    }),
  }),
  login: route({
    method: 'POST',
    path: '/auth/login',
    roles: 'anyone',
    summary: 'Sign in with an email or a username',
    body: loginBody,
    response: z.object({
      accessToken: z.string(),
      deviceKey: z.string(),
      user: userSchema,
      restore: z
        .object({id: z.string(), backupAt: z.string()})
        .nullable()
        .describe('The last restore. With a new id, whatever was sent after `backupAt` is no longer in the books'),
    }),
  }),
  logout: route({
    method: 'POST',
    path: '/auth/logout',
    roles: ROLES,
    summary: 'End this sign-in',
    response: okResponse,
  }),
  changePassword: route({
    method: 'POST',
    path: '/auth/password',
    roles: ROLES,
    summary: 'Change your password, which ends your other sign-ins',
    body: changePasswordBody,
    response: okResponse,
  }),
  getMe: route({method: 'GET', path: '/me', roles: ROLES, summary: 'Read your own account', response: userSchema}),
  updateMe: route({
    method: 'PUT',
    path: '/me',
    roles: ROLES,
    summary: 'Choose your language',
    body: z.object({locale: z.enum(LOCALES, 'invalid')}),
    response: userSchema,
  }),
};
