import fs from 'node:fs';
import path from 'node:path';
import { root } from '../../scripts/run';

export const inProject = (...parts) => path.resolve(root, ...parts);

export const read = (...parts) => fs.readFileSync(inProject(...parts), 'utf8');

/** The first group of each match. */
export const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(([, group]) => group);

export const filesUnder = (folder, pattern) =>
  fs
    .readdirSync(inProject(folder), { recursive: true })
    .filter(file => pattern.test(file))
    .map(file => inProject(folder, file));

/** The strings of a property list's array. */
export const plistStrings = (plist, key) =>
  captures(
    plist.split(`<key>${key}</key>`)[1].split('</array>')[0],
    /<string>(.*?)</g,
  );
