import {z} from 'zod';
import {editOf} from '../edits';
import {productFilter, productNameSchema} from './catalogue';
import {
  amountField,
  flagQuery,
  idField,
  idParams,
  nameField,
  okResponse,
  pageOf,
  pageQuery,
  priceField,
  searchField,
  taxIdField,
  textField,
} from './fields';
import {route} from './route';

export const PARTY_KINDS = ['customer', 'supplier'] as const;
export type PartyKind = (typeof PARTY_KINDS)[number];

const partySchema = z.object({
  id: z.string(),
  code: z.string(),
  kind: z.enum(PARTY_KINDS),
  name: z.string(),
  address: z.string(),
  phone: z.string(),
  creditLimit: z.string().nullable(),
  paymentTermsDays: z.number().nullable().describe("Null follows the business's terms"),
  deliveryInstructions: z.string(),
  roundId: z.string().nullish(),
  roundName: z.string().nullish(),
  taxId: z.string(),
  taxExempt: z.boolean(),
  archivedAt: z.string().nullable(),
});
export type Party = z.infer<typeof partySchema>;

const partyProductSchema = productNameSchema.extend({
  salePrice: z.string(),
  ownPrice: z.string().nullable().describe("The customer's own price, or the supplier's price in effect today"),
  price: z.string().nullable().describe('What an order placed now would use; null if the supplier has no price'),
  taxRate: z.string().optional().describe('In percent. Absent where no tax is charged'),
  stockOnHand: z.string(),
  available: z.string().describe('What open sales orders leave of the sound stock'),
});
export type PartyProduct = z.infer<typeof partyProductSchema>;

const orderGuideSchema = z.object({
  usual: z
    .array(partyProductSchema.extend({lastQty: z.string()}))
    .describe("The products of the customer's last orders, the most often ordered first"),
  remainders: z.array(
    z.object({productId: z.string(), name: z.string(), unit: z.string(), qty: z.string(), dueDate: z.string()}),
  ),
  credit: z.object({limit: z.string(), left: z.string().describe('The limit, less debt and open orders')}).nullable(),
});
export type OrderGuide = z.infer<typeof orderGuideSchema>;

export const partyInput = z.object({
  code: nameField(40),
  kind: z.enum(PARTY_KINDS, 'customer_or_supplier'),
  name: nameField(),
  address: textField(500),
  phone: textField(40).optional(),
  creditLimit: amountField.nullish(),
  paymentTermsDays: z.int('terms_days').min(0, 'terms_days').max(365, 'terms_days').nullish(),
  deliveryInstructions: textField(500).optional().describe('What a driver should know on every visit'),
  roundId: idField.nullish().describe('A customer joins a round as its last stop'),
  taxId: taxIdField.optional(),
  taxExempt: z.boolean().optional(),
});

export const customerPriceInput = z.object({price: priceField});

const priceParams = idParams.extend({productId: idField});

export const partyRoutes = {
  listParties: route({
    method: 'GET',
    path: '/parties',
    roles: ['manager'],
    summary: 'List customers and suppliers by name',
    query: pageQuery.extend({kind: z.enum(PARTY_KINDS).optional(), q: searchField, archived: flagQuery.optional()}),
    response: pageOf(partySchema),
  }),
  getParty: route({
    method: 'GET',
    path: '/parties/:id',
    roles: ['manager'],
    summary: 'Read a customer or supplier',
    params: idParams,
    response: partySchema,
  }),
  createParty: route({
    method: 'POST',
    path: '/parties',
    roles: ['manager'],
    summary: 'Add a customer or supplier',
    body: partyInput,
    response: partySchema,
  }),
  updateParty: route({
    method: 'PUT',
    path: '/parties/:id',
    roles: ['manager'],
    summary: 'Change, archive or restore a customer or supplier',
    params: idParams,
    body: editOf(partyInput.omit({kind: true}).extend({archived: z.boolean()}).partial()),
    response: partySchema,
  }),
  listPartyProducts: route({
    method: 'GET',
    path: '/parties/:id/products',
    roles: ['manager'],
    summary: 'List the products on sale at the prices of one customer or supplier',
    params: idParams,
    query: productFilter.extend({ownPrice: flagQuery.optional().describe('Only those with, or without, an own price')}),
    response: pageOf(partyProductSchema),
  }),
  getOrderGuide: route({
    method: 'GET',
    path: '/parties/:id/order-guide',
    roles: ['manager'],
    summary: "For taking a customer's order: their usual products, open remainders and credit",
    params: idParams,
    response: orderGuideSchema,
  }),
  suggestProducts: route({
    method: 'GET',
    path: '/parties/:id/suggestions',
    roles: ['manager'],
    summary: "The few products likeliest meant by a text: an exact SKU or barcode, then a customer's usual ones",
    params: idParams,
    query: z.object({q: searchField}),
    response: z.object({products: z.array(partyProductSchema)}),
  }),
  setCustomerPrice: route({
    method: 'PUT',
    path: '/parties/:id/prices/:productId',
    roles: ['manager'],
    summary: "Set a customer's own price for a product, or a supplier's price from today",
    params: priceParams,
    body: editOf(customerPriceInput),
    response: z.object({partyId: z.string(), productId: z.string(), price: z.string()}),
  }),
  removeCustomerPrice: route({
    method: 'DELETE',
    path: '/parties/:id/prices/:productId',
    roles: ['manager'],
    summary: "Put a customer back on the sale price of a product, or remove a supplier's prices up to today",
    params: priceParams,
    response: okResponse,
  }),
};
