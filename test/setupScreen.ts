import { fireEvent, screen } from '@testing-library/react-native';
import { press } from './hands';
import { renderApp } from './renderApp';

export const pressPlayer = async number =>
  fireEvent.press(await screen.findByTestId(`player-${number}`));

/** Opens the first row of Matches: a draft if there is one. */
async function openFirstMatch() {
  await press('Matches', 'tab');
  await fireEvent.press((await screen.findAllByTestId('match-row'))[0]);
}

/** The app in a scripted draft or summary, on a device that may hold more. */
export async function renderMatch({ data }, { teams = [], matches = [] } = {}) {
  const app = await renderApp({
    teams: [...data.teams, ...teams],
    matches: [...data.matches, ...matches],
  });
  await openFirstMatch();
  return app;
}
