import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { buildTeam, liveMatch, SQUAD } from '../../../../test/builders';
import {
  atHalfTime,
  unevenMatch,
  withoutClock,
  wonMatch,
} from '../../../../test/finishedMatches';
import { pick, press, type } from '../../../../test/hands';
import { printer } from '../../../../test/htmlToPdf';
import { phone } from '../../../../test/phone';
import { renderApp } from '../../../../test/renderApp';

async function openSummary({ data, record }) {
  const { repository } = await renderApp(data);
  await press('Matches', 'tab');
  await fireEvent.press(await screen.findByTestId('match-row'));
  await screen.findByTestId('score');
  return () => repository.load(`match:${record.match.id}`);
}

const line = number => screen.getByTestId(`line-${number}`);
const figures = row =>
  within(row)
    .getAllByRole('cell')
    .map(cell => cell.props.children)
    .join(' ');

test('Players lists everyone’s figures, guests marked, and the team’s add up', async () => {
  await openSummary(wonMatch());
  expect(screen.getByTestId('score')).toHaveTextContent('4 – 2');
  expect(screen.getByTestId('period-scores')).toHaveTextContent(
    '1st half2–12nd half2–1',
  );
  await press('Players', 'tab');

  expect(figures(line(1))).toBe('40:00 0 0 2 0 0 0 +2');
  expect(figures(line(7))).toBe('17:00 1 1 0 2 2 1 +2');
  expect(figures(line(20))).toBe('19:00 1 0 0 0 0 0 +2');
  expect(line(20)).toHaveTextContent(/LeoGuestStarted/);
  expect(line(21)).toHaveTextContent(/TiagoGuestUnused0:00/);
  expect(figures(screen.getByRole('row', { name: /^Team/ }))).toBe(
    '40:00 4 3 2 4 2 1 +2',
  );
  expect(screen.getByText('Includes 1 own goal.')).toBeOnTheScreen();
});

test('a match lost with no clock says so, and still has its plus-minus', async () => {
  await openSummary(withoutClock());
  expect(screen.getByText('Loss')).toBeOnTheScreen();
  expect(await screen.findByText(/The clock never ran/)).toBeOnTheScreen();
  await press('Players', 'tab');
  expect(figures(line(9))).toBe('0:00 1 0 0 0 0 0 −1');
});

test('the summary has both sides, fours and uneven play, and shares its result as text', async () => {
  await openSummary(unevenMatch());
  expect(screen.getByLabelText('Yellows: us 1, them 2')).toBeOnTheScreen();
  expect(screen.getAllByTestId('four-row')[0]).toHaveTextContent(
    'Marcos, Iker, Dani, Leo (Guest)14:00 together2–1',
  );
  expect(screen.getAllByTestId('uneven-row')[0]).toHaveTextContent(
    'Flying goalkeeper3:101–0',
  );
  await press('Share result');
  expect(phone.shared).toEqual([
    { type: 'text/plain', text: expect.stringMatching(/^Atlético Norte 4–3/) },
  ]);
  phone.shareSheet = 'fails';
  await press('Share result');
  expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
});

test('the interval has both sides and the fours, and no uneven play until there is some', async () => {
  await renderApp(atHalfTime().data);
  await press('Overview', 'tab');
  expect(screen.getByLabelText('Fouls: us 2, them 1')).toBeOnTheScreen();
  expect(screen.getAllByTestId('four-row')).toHaveLength(3);
  expect(screen.queryByText('Uneven play')).toBeNull();
});

test('a substitution added in Timeline shows there, with whose minutes changed', async () => {
  await openSummary(liveMatch().finish());
  await press('Timeline', 'tab');
  await press('Add event');
  await pick('Event', 'Substitution');
  await pick('Off', '9 Dani');
  await pick('On', '10 Mateo');
  await type('Minutes', '15');
  await press('Add to log');
  expect(await screen.findByText('Mateo for Dani')).toBeOnTheScreen();
  expect(screen.getByText(/Mateo.*5:00/)).toBeOnTheScreen();
});

test('editing the venue changes nothing else', async () => {
  const stored = await openSummary(wonMatch());
  const before = await stored();
  await press('More');
  await press('Edit details');
  await fireEvent.changeText(await screen.findByLabelText('Venue'), 'La Nave');
  await press('Save');

  expect(await screen.findByText('La Nave')).toBeOnTheScreen();
  expect(await stored()).toEqual({
    ...before,
    match: { ...before.match, venue: 'La Nave' },
  });
  await press('Players', 'tab');
  expect(figures(line(7))).toBe('17:00 1 1 0 2 2 1 +2');
});

describe('Export PDF', () => {
  test('shows that it is working, then shares the score, goals and timeline, and nothing private', async () => {
    const players = SQUAD.map(player => ({
      ...player,
      birthDate: '1999-03-17',
      notes: 'Weak ankle',
    }));
    await openSummary(
      wonMatch({ team: buildTeam({ players, notes: 'Owes fees' }) }),
    );
    let finishPrinting;
    printer.beforePrinting = () =>
      new Promise(resolve => (finishPrinting = resolve));

    await press('Export PDF');
    expect(
      await screen.findByRole('button', { name: 'Exporting PDF…' }),
    ).toBeDisabled();
    await waitFor(() => expect(printer.jobs).toHaveLength(1));
    await act(async () => finishPrinting());
    expect(
      await screen.findByRole('button', { name: 'Export PDF' }),
    ).toBeEnabled();

    expect(phone.shared).toMatchObject([
      {
        name: '2027-01-09-atletico-norte-v-union-sur.pdf',
        type: 'application/pdf',
      },
    ]);
    const words = phone.shared[0].text.replace(/(<[^>]*>|\s)+/g, ' ');
    expect(words).toMatch('Full time · Win 4 – 2 1st half 2–1 2nd half 2–1');
    expect(words).toMatch(
      'Goals 3′ Unión Sur Goal 0–1 5′ Dani Goal · assist Iker 1–1',
    );
    expect(words).toMatch(
      /Timeline .*8′ Álex Save .*31′ Leo Guest Goal · assist Dani 3–2 .*Full time · 4–2/,
    );
    expect(words).toMatch('21 Tiago Guest Unused 0:00');
    expect(words).not.toMatch(/1999|ankle|fees/);
  });

  test('says why it failed, and can be tried again', async () => {
    await openSummary(wonMatch());
    phone.isDiskFull = true;
    await press('Export PDF');
    expect(await screen.findByText(/The device may be full/)).toBeOnTheScreen();

    phone.isDiskFull = false;
    await press('Try again');
    await waitFor(() => expect(phone.shared).toHaveLength(1));
  });
});
