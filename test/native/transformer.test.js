/** @jest-environment node */
import { runInThisContext } from 'node:vm';
import { transform } from '../../scripts/metroTransformer';
import { root } from '../../scripts/run';
import { transformFromAstSync } from '@babel/core';
import { captures, filesUnder, read } from './project';

/** A module as a release bundle has it. */
async function released(filename) {
  const { ast } = await transform({
    filename,
    src: read(filename),
    options: { dev: false, platform: 'ios', projectRoot: root },
  });
  const { code } = transformFromAstSync(ast, '', { configFile: false });
  const run = runInThisContext(`(exports, require) => {${code}\n}`);
  const exported = {};
  run(exported, require);
  return { code, exported };
}

test('a release keeps the part of valibot that the app calls, and drops the rest', async () => {
  const { code, exported: v } = await released(
    'node_modules/valibot/dist/index.mjs',
  );
  const called = filesUnder('src', /\.tsx?$/).flatMap(file =>
    captures(read(file), /\bv\.([a-z]\w*)/g),
  );
  expect(Object.keys(v)).toEqual(
    expect.arrayContaining([...called, 'safeParseAsync']),
  );
  expect(v.parse(v.pipe(v.string(), v.trim()), ' Leo ')).toBe('Leo');
  expect(code.includes('function creditCard')).toBe(false);
});

test('a released catalogue keeps its accents', async () => {
  const { exported } = await released('src/i18n/locales/es.po');
  expect(Object.values(exported.messages).flat()).toContain(
    '¿Quién ha marcado?',
  );
});
