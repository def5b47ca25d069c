import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { CardList, ListRow } from '..';

test.each([
  ['one row', 'a', false, ['top foot']],
  ['three rows', 'abc', false, ['top', '', 'foot']],
  ['rows that the footer goes on from', 'ab', true, ['top', '']],
])('the frame closes around %s', async (_, rows, isOpenEnded, edges) => {
  await render(
    <CardList
      data={[...rows]}
      isOpenEnded={isOpenEnded}
      rowProps={{ testID: 'slice' }}
      renderItem={({ item }) => <ListRow title={item} />}
    />,
  );
  expect(
    screen.getAllByTestId('slice').map(({ props }) => {
      const { borderTopWidth, borderBottomWidth } = StyleSheet.flatten(
        props.style,
      );
      return [borderTopWidth ?? 'top', borderBottomWidth ?? 'foot']
        .filter(Boolean)
        .join(' ');
    }),
  ).toEqual(edges);
});
