import { t } from '@lingui/core/macro';
import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow, Row, space, Text, TickBox } from '../../design-system';
import type { Player } from '../../domain/team';
import type { PreviewRow, RowChange } from '../../engine/lists/preview';
import { spokenList } from '../../i18n/phrases';
import { clashText, previewDetail } from '../../presenters/lists';
import { numbered } from '../../presenters/people';

type Props = {
  row: PreviewRow;
  /** Somebody in the list has a number, so every row keeps room for one. */
  hasNumbers: boolean;
  captain?: Player;
  onChange: (rowId: string, change: RowChange) => void;
  onOpen: (rowId: string) => void;
};

/** Each letter typed reads the whole list anew, so rows are compared by what they hold. */
export const ListedPlayer = memo(
  ({ row, hasNumbers, captain, onChange, onOpen }: Props) => {
    const { isTicked, clashesWith } = row;
    const { id, name, number } = row.player;
    const detail = previewDetail(row, captain);
    const clash = clashesWith && clashText(clashesWith);
    const ink = isTicked ? 'text' : 'textSecond';
    return (
      <Row testID="list-row">
        <TickBox
          label={t`Add ${name}`}
          value={isTicked}
          onChange={value => onChange(id, { isTicked: value })}
          style={styles.tick}
        />

        <ListRow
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
      </Row>
    );
  },
  isEqual,
);

// The box's target takes the place of the row's own padding.
const styles = StyleSheet.create({
  tick: { zIndex: 1 },
  words: { flex: 1, marginLeft: -space.md },
  number: { minWidth: 28 },
});
