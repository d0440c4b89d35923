import {z} from 'zod';
import {editOf} from '../edits';
import {
  flagQuery,
  idField,
  idParams,
  nameField,
  okResponse,
  pageOf,
  pageQuery,
  positiveQtyField,
  priceField,
  qtyField,
  searchField,
  taxRateField,
  textField,
  toleranceField,
} from './fields';
import {SCALE_CODE} from '../scanning/barcode';
import {route} from './route';

const MAX_BARCODE_LENGTH = 100;

const categorySchema = z.object({
  id: z.string(),
  name: z.string(),
  parentId: z.string().nullable(),
  path: z.string().describe('The names from the top category down, joined by " / "'),
  productCount: z.number().describe('Products here and in its subcategories that the reader can order'),
  archivedAt: z.string().nullable(),
});
export type Category = z.infer<typeof categorySchema>;

export const productNameSchema = z.object({
  id: z.string(),
  sku: z.string(),
  name: z.string(),
  unit: z.string(),
  wholeUnits: z.boolean(),
});

const productSchema = productNameSchema.extend({
  categoryId: z.string(),
  barcode: z.string().nullable().describe('The first code that stands for one unit'),
  salePrice: z.string(),
  stockOnHand: z.string(),
  lowStockLevel: z.string(),
  oversold: z.literal(true).optional().describe('Less than 0 is available'),
  listed: z.boolean(),
  shelf: z.string(),
  tolerance: z.string(),
  taxRate: z.string().nullable(),
  unitCost: z.string().nullable().describe('What one unit costs the business now, if that is known'),
  openingCost: z.string().nullable(),
  archivedAt: z.string().nullable(),
});
export type Product = z.infer<typeof productSchema>;

const productDetailSchema = productSchema.extend({
  categoryName: z.string(),
  barcodes: z.array(z.object({id: z.string(), code: z.string(), packQty: z.string(), scale: z.boolean()})),
  reserved: z.string().describe('What open sales orders still need'),
  available: z.string().describe('On hand less reserved'),
  loaded: z.string().describe('On hand, but checked or on a van'),
  onShelf: z.string().describe('On hand less loaded: what a shelf count should find'),
  incoming: z.string().describe('On open purchase orders'),
  inProduction: z.string().describe('Planned on unfinished runs'),
  shortBy: z.string().describe('What unchecked sales lines need beyond the supply'),
});
export type ProductDetail = z.infer<typeof productDetailSchema>;

const catalogueItemSchema = productNameSchema.extend({
  categoryId: z.string(),
  price: z.string(),
  taxRate: z.string().optional().describe('In percent. Absent where no tax is charged'),
  mayFollowLater: z.literal(true).optional().describe('An order of it may come with a later delivery'),
});
export type CatalogueItem = z.infer<typeof catalogueItemSchema>;

export const categoryInput = z.object({name: nameField(100), parentId: idField.nullish()});

export const productInput = z.object({
  sku: nameField(64),
  name: nameField(),
  categoryId: idField,
  unit: nameField(30),
  salePrice: priceField,
  barcode: textField(MAX_BARCODE_LENGTH).nullish(),
  lowStockLevel: qtyField.optional(),
  listed: z.boolean().optional().describe('False keeps it from customers, as with a raw material'),
  shelf: textField(40).optional().describe('Where it is kept. Sorted as people count: A-2 before A-10'),
  wholeUnits: z.boolean().optional().describe('True refuses fractions in new orders, counts and plans'),
  tolerance: toleranceField.optional().describe('The percent by which its weight may differ from the order'),
  taxRate: taxRateField.nullish().describe("In percent. Null follows the business's rate"),
  openingCost: priceField.nullish().describe('What one unit cost before the first receipt. Later costs follow from it'),
  unitCost: priceField.nullish().describe('Taken as `openingCost`, unless it is the present cost'),
});

export const productChanges = productInput
  .omit({barcode: true})
  .extend({
    archived: z.boolean(),
    sameUnit: z.boolean().describe('Says that a new `unit` is only another spelling, which a product in use needs'),
  })
  .partial();

export const barcodeInput = z
  .object({
    code: nameField(MAX_BARCODE_LENGTH),
    packQty: positiveQtyField.default('1'),
    scale: z.boolean().optional().describe("The first 7 digits of a scale's labels, whose next five are grams"),
  })
  .refine(({code, scale}) => !scale || SCALE_CODE.test(code), {path: ['code'], error: 'not_a_scale_code'});

export const productFilter = pageQuery.extend({
  q: searchField.describe('Words of the name or SKU, or a whole barcode'),
  categoryId: idField.optional().describe('Includes its subcategories'),
  ids: z
    .string()
    .regex(/^[\w-]{1,64}(,[\w-]{1,64}){0,199}$/, 'invalid')
    .optional()
    .describe('Only these products: up to 200 ids joined by commas'),
});
export type ProductFilter = z.infer<typeof productFilter>;

export const catalogueRoutes = {
  listCategories: route({
    method: 'GET',
    path: '/categories',
    roles: ['manager', 'customer'],
    summary: 'List categories, each before its subcategories. A customer gets those with products on sale',
    query: pageQuery.extend({
      q: searchField,
      parentId: idField.optional().describe('Only its direct subcategories; `top` for those without a parent'),
      archived: flagQuery.optional(),
    }),
    response: pageOf(categorySchema),
  }),
  createCategory: route({
    method: 'POST',
    path: '/categories',
    roles: ['manager'],
    summary: 'Add a category',
    body: categoryInput,
    response: categorySchema,
  }),
  updateCategory: route({
    method: 'PUT',
    path: '/categories/:id',
    roles: ['manager'],
    summary: 'Rename, move, archive or restore a category',
    params: idParams,
    body: editOf(categoryInput.extend({archived: z.boolean()}).partial()),
    response: categorySchema,
  }),
  listProducts: route({
    method: 'GET',
    path: '/products',
    roles: ['manager'],
    summary: 'List products by name, with their stock',
    query: productFilter.extend({archived: flagQuery.optional()}),
    response: pageOf(productSchema),
  }),
  getProduct: route({
    method: 'GET',
    path: '/products/:id',
    roles: ['manager'],
    summary: 'Read a product with its codes and stock figures',
    params: idParams,
    response: productDetailSchema,
  }),
  createProduct: route({
    method: 'POST',
    path: '/products',
    roles: ['manager'],
    summary: 'Add a product',
    body: productInput,
    response: productDetailSchema,
  }),
  updateProduct: route({
    method: 'PUT',
    path: '/products/:id',
    roles: ['manager'],
    summary: 'Change, archive or restore a product',
    params: idParams,
    body: editOf(productChanges),
    response: productDetailSchema,
  }),
  addBarcode: route({
    method: 'POST',
    path: '/products/:id/barcodes',
    roles: ['manager'],
    summary: 'Give a product another code, with the quantity that one scan of it counts',
    params: idParams,
    body: barcodeInput,
    response: productDetailSchema,
  }),
  removeBarcode: route({
    method: 'DELETE',
    path: '/products/:id/barcodes/:barcodeId',
    roles: ['manager'],
    summary: 'Take a code off a product',
    params: idParams.extend({barcodeId: idField}),
    response: okResponse,
  }),
  listCatalogue: route({
    method: 'GET',
    path: '/catalogue',
    roles: ['customer'],
    summary: "List the products on sale by name, at the customer's own prices",
    query: productFilter,
    response: pageOf(catalogueItemSchema),
  }),
};
