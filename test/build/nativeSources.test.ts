// No Swift or Kotlin compiler runs here. These tests check syntax and shared names, not types.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { Language, Parser } from 'web-tree-sitter';

import { TODAY_URL } from '@/device/links';

import { PROJECT_ROOT, readText } from './project';

const SOURCE_PATHS = ['modules', 'plugins'].flatMap((directory) =>
  readdirSync(path.join(PROJECT_ROOT, directory), { recursive: true }).map((name) =>
    path.join(directory, name),
  ),
);

function readSource(pathSuffix) {
  return readText(SOURCE_PATHS.find((sourcePath) => sourcePath.endsWith(pathSuffix)));
}

function listCaptures(source, pattern) {
  return Array.from(source.matchAll(pattern), ([, capture]) => capture);
}

describe.each([
  ['swift', '.swift'],
  ['kotlin', '.kt'],
])('the %s parser', (grammarName, extension) => {
  let parser;

  beforeAll(async () => {
    await Parser.init();
    const grammarPath = require.resolve(`tree-sitter-wasms/out/tree-sitter-${grammarName}.wasm`);
    parser = new Parser().setLanguage(await Language.load(readFileSync(grammarPath)));
  });

  test.each(SOURCE_PATHS.filter((name) => name.endsWith(extension)))('accepts %s', (sourcePath) => {
    expect(parser.parse(readText(sourcePath)).rootNode.hasError).toBe(false);
  });

  test('rejects a syntax error', () => {
    expect(parser.parse('class Broken { ( }').rootNode.hasError).toBe(true);
  });
});

describe.each([
  ['StoreKitModule.swift', 'billing/storeKit.ts'],
  ['PlayBillingModule.kt', 'billing/playBilling.ts'],
  ['TimeZoneModule.swift', 'time-zone/index.ts'],
  ['TimeZoneModule.kt', 'time-zone/index.ts'],
])('%s and %s', (nativePath, bindingPath) => {
  test.each([
    ['module', /\bName\("(\w+)"/g, /NativeModule<\w+>\('(\w+)'/g],
    ['function', /Function\("(\w+)"/g, /^ {2}(?!addListener)(\w+)\(/gm],
    ['event', /sendEvent\("(\w+)"/g, /eventName: '(\w+)'/g],
  ])('use the same %s names', (_kind, nativePattern, bindingPattern) => {
    expect(listCaptures(readSource(nativePath), nativePattern)).toEqual(
      listCaptures(readSource(bindingPath), bindingPattern),
    );
  });
});

test.each(['OpenTodayIntent.swift', 'OpenTodayActivity.kt'])('%s opens TODAY_URL', (fileName) => {
  expect(readSource(fileName)).toContain(`"${TODAY_URL}"`);
});
