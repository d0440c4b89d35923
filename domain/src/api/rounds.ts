import {z} from 'zod';
import {editOf} from '../edits';
import {idField, idParams, nameField, okResponse, pageOf} from './fields';
import {route} from './route';

export const MAX_STOPS = 2000;

/** Customers in stop order. */
export const partyIdsField = z
  .array(idField, 'required')
  .max(MAX_STOPS, 'too_many_stops')
  .refine(ids => new Set(ids).size === ids.length, 'repeated_stop');

export const roundNameField = nameField(80);

const roundSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  driverId: z.string().nullable(),
  driverName: z.string().nullable(),
  stopCount: z.number(),
});
export type RoundSummary = z.infer<typeof roundSummarySchema>;

export const roundSchema = roundSummarySchema.extend({
  partyIds: z.array(z.string()),
  stops: z.array(z.object({partyId: z.string(), name: z.string(), address: z.string()})),
});
export type Round = z.infer<typeof roundSchema>;

export const roundInput = z.object({
  name: roundNameField,
  driverId: idField.nullable().describe('The usual driver'),
  partyIds: partyIdsField.describe('Customers in stop order. Naming one takes it off any other round'),
});
export type RoundInput = z.infer<typeof roundInput>;

const oneRound = {path: '/rounds/:id', roles: ['manager'], params: idParams, response: roundSchema} as const;

export const roundRoutes = {
  listRounds: route({
    method: 'GET',
    path: '/rounds',
    roles: ['manager'],
    summary: 'Every round, by name',
    response: pageOf(roundSummarySchema),
  }),
  getRound: route({...oneRound, method: 'GET', summary: 'A round with its customers in stop order'}),
  createRound: route({
    method: 'POST',
    path: '/rounds',
    roles: ['manager'],
    summary: 'Add a round',
    body: roundInput,
    response: roundSchema,
  }),
  updateRound: route({
    ...oneRound,
    method: 'PUT',
    summary: 'Change a round. Its unchecked orders follow it',
    body: editOf(roundInput.partial()),
  }),
  deleteRound: route({...oneRound, method: 'DELETE', summary: 'Delete a round', response: okResponse}),
};
