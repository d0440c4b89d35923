import type {TestServer} from './testServer';

/** A category, and a way to add a valid product to it with only the fields that a test is about. */
export async function catalogueOf({manager}: TestServer) {
  const category = await manager.createCategory({body: {name: 'Goods'}});
  let serial = 0;
  function addProduct(fields: Record<string, string> = {}) {
    const name = `Product ${++serial}`;
    const body = {sku: `SKU-${serial}`, name, categoryId: category.id, unit: 'kg', salePrice: '10', ...fields};
    return manager.createProduct({body});
  }
  return {category, addProduct};
}
