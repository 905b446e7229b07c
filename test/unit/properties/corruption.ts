import * as fc from 'fast-check';

/** Values that are valid for some field, or nearly so. Undefined removes the field. */
const BOUNDARY_VALUES = [undefined, null, '', ' ', 0, -1, 1.5, 2, 721, '2027-02-30', 'paused', []];

/** The path of every value inside `node`. */
function listPaths(node) {
  if (typeof node !== 'object' || node === null) return [];
  return Object.entries(node).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

function replaceAtPath(jsonText, path, value) {
  const root = JSON.parse(jsonText);
  const parent = path.slice(0, -1).reduce((node, key) => node[key], root);
  parent[path.at(-1)] = value;
  return JSON.stringify(root);
}

/** Generates `jsonText` truncated, spliced, with one value replaced, or replaced as a whole. */
export function createCorruptionArbitrary(jsonText) {
  const offset = fc.nat(jsonText.length - 1);
  const noise = fc.string({ unit: 'binary' });

  const truncated = offset.map((end) => jsonText.slice(0, end));
  const spliced = fc
    .tuple(offset, fc.nat(20), noise)
    .map(
      ([start, length, text]) => jsonText.slice(0, start) + text + jsonText.slice(start + length),
    );
  const withReplacedValue = fc
    .tuple(
      fc.constantFrom(...listPaths(JSON.parse(jsonText))),
      fc.oneof(fc.constantFrom(...BOUNDARY_VALUES), fc.jsonValue()),
    )
    .map(([path, value]) => replaceAtPath(jsonText, path, value));

  return fc.oneof(
    truncated,
    spliced,
    { arbitrary: withReplacedValue, weight: 4 },
    noise,
    fc.json(),
  );
}
