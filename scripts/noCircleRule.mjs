import fs from 'node:fs';
import path from 'node:path';
import typescript from 'typescript';

/** The folder directly under `root` that holds a path, or `..` for a path outside it. */
const partOf = (root, file) => path.relative(root, file).split(path.sep)[0];
const importedPart = (root, file, source) =>
  source.startsWith('.') ? partOf(root, path.resolve(path.dirname(file), source)) : '..';

function readImports(root) {
  const imports = new Map();
  for (const name of fs.readdirSync(root, {recursive: true}).filter(each => /\.tsx?$/.test(each))) {
    const file = path.join(root, name);
    const parts = imports.get(partOf(root, file)) ?? new Set();
    for (const {fileName} of typescript.preProcessFile(fs.readFileSync(file, 'utf8')).importedFiles) {
      parts.add(importedPart(root, file, fileName));
    }
    imports.set(partOf(root, file), parts);
  }
  return imports;
}

function shortestWay(imports, from, to) {
  const ways = new Map([[from, [from]]]);
  for (const [part, way] of ways) {
    for (const next of imports.get(part) ?? []) if (!ways.has(next)) ways.set(next, [...way, next]);
  }
  return ways.get(to);
}

const importsByRoot = new Map();

/**
 * An ESLint rule: the folders under its option form no circle. Published rules follow files or subfolders, and so
 * miss two features of which each one's screens use the other's components.
 */
export const noCircleRule = {
  meta: {schema: [{type: 'string'}]},
  create({options: [root], filename, report}) {
    if (!importsByRoot.has(root)) importsByRoot.set(root, readImports(root));
    const own = partOf(root, filename);
    return {
      '[source.type="Literal"]'({source: node}) {
        const other = importedPart(root, filename, node.value);
        const wayBack = other !== own && shortestWay(importsByRoot.get(root), other, own);
        if (wayBack) report({node, message: `This import closes a circle: ${[own, ...wayBack].join(' → ')}.`});
      },
    };
  },
};
