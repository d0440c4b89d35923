import {
  type catalogueRoutes,
  type Category,
  codeKey,
  DomainError,
  MAX_CATEGORY_DEPTH,
  type RouteRequest,
  searchText,
} from '@wdm/domain';
import type {AnyContext, Context} from '../../context';
import {type Db, newId, pageOfRows} from '../../db';
import {lockCatalogue} from '../imports';
import {type CategoryNode, isWithin, readCategoryTree} from './categoryTree';
import {archivedAtAfter} from './changes';
import type {CategoryRow} from './tables';

type Request<Name extends keyof typeof catalogueRoutes> = RouteRequest<(typeof catalogueRoutes)[Name]>;

async function readCategories(db: Db, listedOnly = false): Promise<Category[]> {
  const tree = await readCategoryTree(db);
  const counts = await db
    .selectFrom('products')
    .select(eb => ['categoryId', eb.fn.countAll<bigint>().as('count')])
    .where('archivedAt', 'is', null)
    .$if(listedOnly, query => query.where('listed', '=', 1n))
    .groupBy('categoryId')
    .execute();
  const own = new Map(counts.map(row => [row.categoryId, Number(row.count)]));
  const totals = new Map<string, number>();
  for (const node of tree) {
    for (const {id} of node.lineage) totals.set(id, (totals.get(id) ?? 0) + (own.get(node.id) ?? 0));
  }
  return tree.map(({lineage, ...row}) => ({
    ...row,
    path: lineage.map(above => above.name).join(' / '),
    productCount: totals.get(row.id) ?? 0,
  }));
}

async function getCategory(db: Db, id: string): Promise<Category> {
  const category = (await readCategories(db)).find(candidate => candidate.id === id);
  if (!category) throw new DomainError('not_found');
  return category;
}

export async function listCategories({db, user}: Context, query: Request<'listCategories'>['query']) {
  const all = await readCategories(db, user.role !== 'manager');
  const words = searchText(query.q ?? '').split(' ');
  const matching = all

    .filter(category => (category.archivedAt !== null) === (query.archived === 'true'))
    .filter(category => user.role === 'manager' || category.productCount > 0)
    .filter(category => !query.parentId || (category.parentId ?? 'top') === query.parentId)
    .filter(category => words.every(word => searchText(category.path).includes(word)));
  return pageOfRows(matching, query);
}

/** A category that moves takes its subcategories along. */
function assertNotTooDeep(tree: CategoryNode[], id: string, parent: CategoryNode): void {
  const depthNow = tree.find(node => node.id === id)?.lineage.length ?? 0;
  const deepest = tree.reduce((most, node) => (isWithin(node, id) ? Math.max(most, node.lineage.length) : most), 0);
  const drop = parent.lineage.length + 1 - depthNow;
  if (drop > 0 && deepest + drop > MAX_CATEGORY_DEPTH) {
    throw new DomainError('category_too_deep', {limit: MAX_CATEGORY_DEPTH});
  }
}

function assertPlaceIsFree(tree: CategoryNode[], {id, name, parentId, archivedAt}: CategoryRow): void {
  const parent = tree.find(node => node.id === parentId);
  if (parentId && (!parent || (parent.archivedAt && !archivedAt))) throw new DomainError('no_such_category');
  if (parent && isWithin(parent, id)) throw new DomainError('category_loop');
  if (parent) assertNotTooDeep(tree, id, parent);
  const siblings = tree.filter(node => node.parentId === parentId && node.id !== id);
  const twin = siblings.find(node => codeKey(node.name) === codeKey(name));
  if (twin) throw new DomainError(twin.archivedAt ? 'category_archived' : 'category_exists', {name: twin.name});
}

export async function createCategory({db}: AnyContext, input: Request<'createCategory'>['body']): Promise<Category> {
  await lockCatalogue(db);
  const row = {id: newId(), name: input.name, parentId: input.parentId ?? null, archivedAt: null};
  assertPlaceIsFree(await readCategoryTree(db), row);
  await db.insertInto('categories').values(row).execute();
  return getCategory(db, row.id);
}

export async function updateCategory({db, now}: AnyContext, id: string, changes: Request<'updateCategory'>['body']) {
  await lockCatalogue(db);
  const current = await getCategory(db, id);
  const tree = await readCategoryTree(db);
  const {name = current.name, parentId = current.parentId, archived} = changes;
  const row = {id, name, parentId, archivedAt: archivedAtAfter(current, archived, now)};
  assertPlaceIsFree(tree, row);
  if (archived && (current.productCount > 0 || tree.some(node => node.parentId === id && !node.archivedAt))) {
    throw new DomainError('category_in_use');
  }
  await db.updateTable('categories').set({name, parentId, archivedAt: row.archivedAt}).where('id', '=', id).execute();
  return getCategory(db, id);
}
