import { readdirSync } from 'node:fs';
import path from 'node:path';

const folder = path.join(__dirname, '../tours');

/**
 * Every export of e2e/tours, as [name, tour]. A tour is `async (app, stop)`: it
 * walks through some screens and awaits `stop(name)` in each state worth seeing.
 */
export const TOURS = readdirSync(folder).flatMap(file =>
  Object.entries(require(path.join(folder, file))),
);
