import { fireEvent, screen } from '@testing-library/react-native';
import { buildTeam } from '../../../../test/builders';
import { pick, press, type } from '../../../../test/hands';
import { phone } from '../../../../test/phone';
import { renderApp } from '../../../../test/renderApp';
import { workbook } from '../../../../test/workbook';

async function openAddList() {
  await renderApp({ teams: [buildTeam()] });
  await fireEvent.press(await screen.findByTestId('team-row'));
  await press('Add a list');
}

async function pickFile(name, text) {
  phone.picked = { name, text };
  await press('Pick a CSV or Excel file');
}

const findButton = name => screen.findByRole('button', { name });

test('a clash opens its row, and is settled before anyone is added', async () => {
  await openAddList();
  await type('List', 'Hi all\n20 Gael 04/05/2011\n7 Unai\n9 Dani Castro');
  await fireEvent.press(screen.getByRole('tab', { name: 'Month first' }));
  expect(await findButton('20 Gael, 5 Apr 2011')).toBeVisible();
  expect(screen.getByText('Iker Muñoz also wears 7')).toBeVisible();

  await press('Add 2 players');
  await press('Use 12');
  await press('Done');
  await press('Add 2 players');
  expect(await findButton(/^12 Unai/)).toBeVisible();
  expect(screen.getAllByTestId('squad-row')).toHaveLength(14);
});

test('a workbook opens on the sheet with the most players, and offers the others', async () => {
  await openAddList();
  await pickFile(
    'club',
    workbook({
      Cover: [['Exported']],
      First: [
        ['Dorsal', 'Nombre'],
        [20, 'Gael'],
        [21, 'Aitor'],
        [22, 'Yeray'],
      ],
      Second: [['Unai'], ['Joel']],
    }),
  );
  expect(await findButton('20 Gael')).toBeVisible();
  await pick('Sheet', 'Second');
  expect(await findButton('Add 2 players')).toBeVisible();
});

test.each([
  ['Windows text', Buffer.from('Nombre\nPeña', 'latin1'), /not UTF-8/],
  ['UTF-16', Buffer.from('Name\nGael', 'utf16le'), /not UTF-8/],
  ['a large file', 'a'.repeat(2 ** 20 + 1), /over 1 MB/],
  [
    'an old workbook',
    Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    /Save it as .xlsx/,
  ],
  ['an empty file', '\n', /nothing in it/],
])('%s gets a message that names the cause', async (_, content, message) => {
  await openAddList();
  await pickFile('squad.csv', content);
  expect(await screen.findByText(message)).toBeOnTheScreen();
});
