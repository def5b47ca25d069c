import { StyleSheet } from 'react-native';
import { size, space } from '../../design-system';

/** What the rows of the fixture's card share, so that their words and icons line up. */
export const { fixtureRow } = StyleSheet.create({
  fixtureRow: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.lg,
  },
});
