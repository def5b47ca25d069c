import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { wonMatch } from '../../../../test/finishedMatches';
import { press } from '../../../../test/hands';
import { printer } from '../../../../test/htmlToPdf';
import { phone } from '../../../../test/phone';
import { renderApp } from '../../../../test/renderApp';

const REPORT = {
  name: '2027-01-09-atletico-norte-v-union-sur.pdf',
  type: 'application/pdf',
};

async function exportWhenSheet(outcome) {
  phone.shareSheet = outcome;
  await renderApp(wonMatch().data);
  await press('Matches', 'tab');
  await fireEvent.press(await screen.findByTestId('match-row'));
  await press('Export PDF');
  await waitFor(() => expect(printer.jobs).toHaveLength(1));
}

test('closing the share sheet is no error, and the next export replaces the file', async () => {
  await exportWhenSheet('cancels');
  const again = await screen.findByRole('button', { name: 'Export PDF' });
  expect(screen.queryByText(/could not/)).toBeNull();
  expect(phone.shared).toEqual([]);

  phone.shareSheet = 'shares';
  await fireEvent.press(again);
  await waitFor(() => expect(phone.shared).toMatchObject([REPORT]));
  expect(phone.files.size).toBe(1);
});

test('a share sheet that cannot open is told, and can be tried again', async () => {
  await exportWhenSheet('fails');
  await screen.findByText('The PDF could not be exported');

  phone.shareSheet = 'shares';
  await press('Try again');
  await waitFor(() => expect(phone.shared).toMatchObject([REPORT]));
});
