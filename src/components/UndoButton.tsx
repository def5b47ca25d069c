import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, size, Text, Touchable } from '../design-system';
import { actionNoun } from '../presenters/events';
import { useMatchValue } from '../store/matchHooks';
import { undoLast } from '../store/undoing';

const WIDTH = 80;

/** Says what it will take back. That never changes its width, so that it stays under the finger. */
export const UndoButton = memo(({ matchId }: { matchId: string }) => {
  const action = useMatchValue(matchId, ({ journal }) => {
    const last = journal.at(-1);
    return last && actionNoun(last.action);
  });
  const color = action ? 'action' : 'textSecond';
  return (
    <Touchable
      label={action ? t`Undo ${action}` : t`Undo`}
      disabled={!action}
      onPress={() => undoLast(matchId)}
      style={styles.button}
    >
      <Row gap="xs">
        <Icon name="undo" size={18} color={color} />
        <Text
          variant="button"
          color={color}
          maxFontSizeMultiplier={1.1}
        >{t`Undo`}</Text>
      </Row>
      {action ? (
        <Text
          variant="time"
          color="textSecond"
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={styles.action}
        >
          {action}
        </Text>
      ) : null}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    minWidth: WIDTH,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  action: { maxWidth: WIDTH, fontSize: 13, lineHeight: 15, marginTop: -2 },
});
