import { t } from '@lingui/core/macro';
import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow, space, Text, TickBox } from '../../design-system';
import type { Player } from '../../domain/team';
import type { PreviewRow, RowChange } from '../../engine/lists/preview';
import { spokenList } from '../../i18n/phrases';
import { clashText, previewDetail } from '../../presenters/lists';
import { numbered } from '../../presenters/people';

type Props = {
  row: PreviewRow;
  ruled: boolean;
  /** Somebody in the list has a number, so every row keeps room for one. */
  hasNumbers: boolean;
  captain?: Player;
  onChange: (rowId: string, change: RowChange) => void;
  onOpen: (rowId: string) => void;
};

/** Each letter typed reads the whole list anew, so rows are compared by what they hold. */
export const ListedPlayer = memo(
  ({ row, ruled, hasNumbers, captain, onChange, onOpen }: Props) => {
    const { isTicked, clashesWith } = row;
    const { id, name, number } = row.player;
    const detail = previewDetail(row, captain);
    const clash = clashesWith && clashText(clashesWith);
    const ink = isTicked ? 'text' : 'textSecond';
    return (
      <>
        <TickBox
          ruled={ruled}
          label={t`Add ${name}`}
          value={isTicked}
          onChange={value => onChange(id, { isTicked: value })}
          style={styles.tick}
        />
        <ListRow
          ruled={ruled}
          label={spokenList(numbered(number, name), detail, clash)}
          title={name}
          titleColor={ink}
          detail={detail}
          warning={clash}
          leading={
            hasNumbers && (
              <Text
                variant="figure"
                color={clash ? 'danger' : ink}
                align="center"
                style={styles.number}
              >
                {number}
              </Text>
            )
          }
          leadsOn
          style={styles.words}
          onPress={() => onOpen(id)}
        />
      </>
    );
  },
  isEqual,
);

// The box's target takes the place of the row's own padding.
const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tick: { zIndex: 1 },
  words: { flex: 1, marginLeft: -space.md },
  number: { minWidth: 28 },
});

/** For the view that holds a ListedPlayer. */
export const LISTED_ROW = { testID: 'list-row', style: styles.row };
