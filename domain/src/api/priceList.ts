import {z} from 'zod';
import {editOf} from '../edits';
import {dayField, idField, idParams, okResponse, pageOf, pageQuery, priceField, searchField} from './fields';
import {route} from './route';

const priceListItemSchema = z.object({
  id: z.string(),
  supplierId: z.string(),
  productId: z.string(),
  name: z.string(),
  unit: z.string(),
  unitPrice: z.string(),
  effectiveFrom: z.string(),
  state: z.enum(['upcoming', 'current', 'replaced']),
});
export type PriceListItem = z.infer<typeof priceListItemSchema>;

export const priceListItemInput = z.object({productId: idField, unitPrice: priceField, effectiveFrom: dayField});

export const priceListRoutes = {
  listPriceList: route({
    method: 'GET',
    path: '/price-list',
    roles: ['supplier'],
    summary: "List the supplier's prices by product name, then by date",
    query: pageQuery.extend({q: searchField}),
    response: pageOf(priceListItemSchema),
  }),
  listPriceListProducts: route({
    method: 'GET',
    path: '/price-list/products',
    roles: ['supplier'],
    summary: 'List the names and units of the products that a supplier can price',
    query: pageQuery.extend({q: searchField}),
    response: pageOf(z.object({id: z.string(), name: z.string(), unit: z.string()})),
  }),
  getPriceListItem: route({
    method: 'GET',
    path: '/price-list/:id',
    roles: ['supplier'],
    summary: 'Read a price',
    params: idParams,
    response: priceListItemSchema,
  }),
  createPriceListItem: route({
    method: 'POST',
    path: '/price-list',
    roles: ['supplier'],
    summary: 'Add a price from a date on',
    body: priceListItemInput,
    response: priceListItemSchema,
  }),
  updatePriceListItem: route({
    method: 'PUT',
    path: '/price-list/:id',
    roles: ['supplier'],
    summary: 'Change a price. Orders already placed keep theirs',
    params: idParams,
    body: editOf(priceListItemInput.partial()),
    response: priceListItemSchema,
  }),
  deletePriceListItem: route({
    method: 'DELETE',
    path: '/price-list/:id',
    roles: ['supplier'],
    summary: 'Delete a price',
    params: idParams,
    response: okResponse,
  }),
};
