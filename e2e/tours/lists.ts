import { buildTeam, SQUAD } from '../../test/builders';
import { workbook } from '../../test/workbook';
import { expect } from '../support/app';
import { pickList } from '../support/lists';

const MESSAGE = `Saturday 10:30, blue kit
1. Álex Moreno (GK)
2. Hugo Peña
3. Nico Ibáñez - arriving late
4. Marcos Vidal (C)
5. Dani Castro`;

const SHEETS = {
  Cadete: [
    ['Dorsal', 'Nombre', 'Posición', 'Pie', 'Nacimiento', 'Teléfono'],
    [1, 'Álex Moreno', 'Portero', 'Diestro', '04/05/2011'],
    [9, 'Juan de Dios Fernández de Córdoba y Álvarez', 'Universal', 'Zurdo'],
    [null, 'Hugo Peña', 'Cierre', 'Ambos', '02/03/2011'],
    [null, 'Marta Gil', 'Entrenadora'],
  ],
  Infantil: [['Gael']],
};

export async function addingAList(app, stop) {
  await app.open({ teams: [buildTeam({ players: SQUAD.slice(8, 10) })] });
  await app.tap(app.id('team-row'), 'Add a list');
  await expect(app.field('List')).toBeVisible();
  await stop('list-empty');
  await app.field('List').fill(MESSAGE);
  await expect(app.button('Add 4 players')).toBeVisible();
  await stop('list-message');
  await pickList(app, 'Plantillas 2026-27.xlsx', workbook(SHEETS));
  await expect(app.tab('Day first')).toBeVisible();
  await stop('list-workbook');
  await app.tap('Add 3 players');
  await expect(app.button('Use 11')).toBeVisible();
  await stop('list-row');
}
