import {codeKey, MAX_CATEGORY_DEPTH} from '@wdm/domain';
import {type Db, newId} from '../../db';
import type {Reading} from '../../sheets/numberColumn';
import {type CategoryRow, readCategoryTree} from '../../modules/catalogue';

const PATH_SEPARATOR = / \/ |\s*>\s*/;

const pathOf = (names: readonly string[]) => names.join(' / ');

/** Finds categories by name, or by a path such as `Food / Rice`, and lists those that have yet to be made. */
export async function categoryFinder(db: Db) {
  const tree = await readCategoryTree(db);
  const byPath = new Map<string, CategoryRow>(
    tree.map(node => [codeKey(pathOf(node.lineage.map(above => above.name))), node]),
  );
  const nestedByName = new Map<string, CategoryRow[]>();
  for (const node of tree.filter(({parentId, archivedAt}) => parentId && !archivedAt)) {
    nestedByName.set(codeKey(node.name), [...(nestedByName.get(codeKey(node.name)) ?? []), node]);
  }
  const missing: CategoryRow[] = [];

  function find(text: string): Reading {
    const names = text.split(PATH_SEPARATOR).filter(Boolean);
    const key = codeKey(pathOf(names));
    const [nested, rival] = byPath.has(key) ? [] : (nestedByName.get(key) ?? []);
    if (rival) return {problem: 'Several categories have this name. Write it as Parent / Name'};
    if (nested) return {value: nested.id};
    if (names.length > MAX_CATEGORY_DEPTH) return {problem: `At most ${MAX_CATEGORY_DEPTH} levels`};

    let parentId: string | null = null;
    for (const [depth, name] of names.entries()) {
      const path = codeKey(pathOf(names.slice(0, depth + 1)));
      const category: CategoryRow = byPath.get(path) ?? {id: newId(), name, parentId, archivedAt: null};
      if (category.archivedAt) return {problem: `The category ${category.name} is archived. Restore it first`};
      if (!byPath.has(path)) missing.push(category);
      byPath.set(path, category);
      parentId = category.id;
    }
    return parentId ? {value: parentId} : {problem: 'Required'};
  }

  return {find, missing};
}
