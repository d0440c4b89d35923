import {categoryInput, codeKey, MAX_CATEGORY_DEPTH, type FieldErrorCode} from '@wdm/domain';
import {newId, type Db} from '../../db';
import {readCategoryTree, type CategoryRow} from '../../modules/catalogue';
import type {Finding} from '../../sheets/SheetError';

const PATH_SEPARATOR = / \/ |\s*>+\s*/;

/** From the top category down. */
type Lineage = CategoryRow[];

export const pathOf = (lineage: readonly {name: string}[]): string => lineage.map(({name}) => name).join(' / ');

/** Finds categories by name, or by a path such as `Food / Rice`. `added` are those that no row needed before. */
export async function categoryFinder(db: Db) {
  const tree = await readCategoryTree(db);
  const byPath = new Map(tree.map(({lineage}) => [codeKey(pathOf(lineage)), lineage]));
  const nestedByName = new Map<string, Lineage[]>();
  for (const {name, lineage} of tree.filter(({parentId, archivedAt}) => parentId && !archivedAt)) {
    nestedByName.set(codeKey(name), [lineage, ...(nestedByName.get(codeKey(name))?.slice(0, 1) ?? [])]);
  }

  function lineageOf(text: string, added: CategoryRow[]): Lineage | Finding {
    const exact = byPath.get(codeKey(text));
    const [nested, rival] = nestedByName.get(codeKey(text)) ?? [];
    if (exact) return exact;
    if (nested) return rival ? {code: 'category_unclear'} : nested;

    const names = text.split(PATH_SEPARATOR).filter(Boolean);
    if (names.length > MAX_CATEGORY_DEPTH) return {code: 'category_too_deep', params: {levels: MAX_CATEGORY_DEPTH}};
    let lineage: Lineage = [];
    for (const name of names) {
      const path = codeKey(pathOf([...lineage, {name}]));
      const found = byPath.get(path);
      if (found) {
        lineage = found;
        continue;
      }
      const issue = categoryInput.shape.name.safeParse(name).error?.issues[0];
      if (issue) return {code: issue.message as FieldErrorCode};
      const category = {id: newId(), name, parentId: lineage.at(-1)?.id ?? null, archivedAt: null};
      added.push(category);
      lineage = [...lineage, category];
      byPath.set(path, lineage);
    }
    return lineage;
  }

  return (text: string): Finding | {id: string; path: string; added: CategoryRow[]} => {
    const added: CategoryRow[] = [];
    const lineage = lineageOf(text, added);
    if ('code' in lineage) return lineage;
    const archived = lineage.find(category => category.archivedAt);
    if (archived) return {code: 'category_archived', params: {name: archived.name}};
    const id = lineage.at(-1)?.id;
    return id ? {id, path: pathOf(lineage), added} : {code: 'required'};
  };
}
