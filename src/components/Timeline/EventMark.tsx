import { StyleSheet, View } from 'react-native';
import { CardMark, Icon } from '../../design-system';
import { cardsShown, iconShown } from '../../presenters/eventMarks';
import type { TimelineRow } from '../../presenters/timeline';

export function EventMark({ kind }: { kind: TimelineRow['kind'] }) {
  const icon = iconShown(kind);
  return (
    <View style={styles.mark}>
      {icon && <Icon name={icon} color={kind === 'goal' ? 'action' : 'text'} />}
      {cardsShown(kind).map(card => (
        <CardMark key={card} card={card} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: 22, flexDirection: 'row', justifyContent: 'center' },
});
