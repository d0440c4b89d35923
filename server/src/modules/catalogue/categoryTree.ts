import type {Db} from '../../db';
import type {CategoryRow} from './tables';

export interface CategoryNode extends CategoryRow {
  /** From the top category down to this one. */
  lineage: CategoryRow[];
}

/** Every category, in name order and each before its subcategories. A business has few enough to read them all. */
export async function readCategoryTree(db: Db): Promise<CategoryNode[]> {
  const rows = await db.selectFrom('categories').selectAll().execute();
  rows.sort((a, b) => a.name.localeCompare(b.name, 'en', {numeric: true}) || a.id.localeCompare(b.id));
  const children = new Map<string | null, CategoryRow[]>(rows.map(row => [row.parentId, []]));
  for (const row of rows) children.get(row.parentId)?.push(row);

  const nodesUnder = (parentId: string | null, above: CategoryRow[]): CategoryNode[] =>
    (children.get(parentId) ?? []).flatMap(row => {
      const lineage = [...above, row];
      return [{...row, lineage}, ...nodesUnder(row.id, lineage)];
    });
  return nodesUnder(null, []);
}

export const isWithin = (node: CategoryNode, id: string): boolean => node.lineage.some(above => above.id === id);

/** The id itself and those of all its subcategories. Never empty, so it can go straight into `in`. */
export async function categoryIdsUnder(db: Db, id: string): Promise<string[]> {
  const below = (await readCategoryTree(db)).filter(node => node.id !== id && isWithin(node, id));
  return [id, ...below.map(node => node.id)];
}
