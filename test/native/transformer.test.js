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

test('a release keeps every form helper that the app and its resolver import', async () => {
  const { exported } = await released(
    'node_modules/react-hook-form/dist/index.esm.mjs',
  );
  const imported = [
    ...filesUnder('src', /\.tsx?$/),
    'node_modules/@hookform/resolvers/dist/resolvers.mjs',
    'node_modules/@hookform/resolvers/valibot/dist/valibot.mjs',
  ]
    .flatMap(file =>
      captures(read(file), /import ?{([^}]+)} ?from ?.react-hook-form/g),
    )
    .flatMap(names => names.split(',').map(name => name.trim().split(' ')[0]))
    .filter(name => name && name !== 'type');
  expect(imported).toEqual(expect.arrayContaining(['useForm', 'appendErrors']));
  expect(Object.keys(exported)).toEqual(expect.arrayContaining(imported));
  expect(Object.keys(exported).length).toBeLessThan(
    Object.keys(require('react-hook-form')).length,
  );
});

test('a released catalogue keeps its accents', async () => {
  const { exported } = await released('src/i18n/locales/es.po');
  expect(Object.values(exported.messages).flat()).toContain(
    '¿Quién ha marcado?',
  );
});
