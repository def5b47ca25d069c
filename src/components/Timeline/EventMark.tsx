import { StyleSheet, View } from 'react-native';
import { CardMark, Icon, type IconName } from '../../design-system';
import type { TimelineRow } from '../../engine/match/timeline';

type Kind = TimelineRow['kind'];

const ICONS: Partial<Record<Kind, IconName>> = {
  goal: 'goal',
  oppGoal: 'goal',
  foul: 'foul',
  oppFoul: 'foul',
  save: 'save',
  timeout: 'timeout',
  oppTimeout: 'timeout',
  sub: 'sub',
  swap: 'swap',
};

export function EventMark({ kind }: { kind: Kind }) {
  const icon = ICONS[kind];
  return (
    <View style={styles.mark}>
      {icon && <Icon name={icon} color={kind === 'goal' ? 'action' : 'text'} />}
      {(kind === 'yellow' || kind === 'secondYellow') && (
        <CardMark card="yellow" />
      )}
      {(kind === 'red' || kind === 'secondYellow') && <CardMark card="red" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: 22, flexDirection: 'row', justifyContent: 'center' },
});
