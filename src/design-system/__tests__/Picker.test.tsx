import { render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { pick } from '../../../test/hands';
import { optionsFrom, PickerField } from '../components/Picker';

const TEAMS = optionsFrom(['Norte', 'Sur', 'Este'], name => name);

function TeamPicker({ onChange }) {
  const [team, setTeam] = useState('Norte');
  const change = next => onChange(next) !== 'refused' && setTeam(next);
  return (
    <PickerField label="Team" options={TEAMS} value={team} onChange={change} />
  );
}

test('rows that are passed on the way are not chosen', async () => {
  const onChange = jest.fn();
  await render(<TeamPicker onChange={onChange} />);

  await pick('Team', 'Sur', 'Norte');
  expect(onChange).not.toHaveBeenCalled();
  await pick('Team', 'Sur', 'Este');
  expect(onChange.mock.calls).toEqual([['Este']]);
  expect(screen.getAllByLabelText('Team, Este')[0]).toBeOnTheScreen();
});

test('a refused choice is taken back, and can be made again', async () => {
  const onChange = jest.fn().mockReturnValueOnce('refused');
  await render(<TeamPicker onChange={onChange} />);

  await pick('Team', 'Sur');
  expect(screen.getAllByLabelText('Team, Norte')[0]).toBeOnTheScreen();
  await pick('Team', 'Sur');
  expect(onChange.mock.calls).toEqual([['Sur'], ['Sur']]);
});
