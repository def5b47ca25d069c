import { useIsFocused, useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { MatchSlab } from '../../components/MatchReport/MatchSlab';
import { Overview } from '../../components/MatchReport/Overview';
import { Button, EmptyState, space, useLayout } from '../../design-system';
import { useMatch } from '../../store/matchHooks';

const THREE_COLUMN_WIDTH = 1100;

type Props = {
  matchId: string;
  /** Off while a live match has the screen's green button. */
  isMainAction: boolean;
};

function Result({ matchId, isMainAction }: Props) {
  const navigation = useNavigation();
  const { width } = useLayout();
  const record = useMatch(matchId);
  if (record === null) {
    return (
      <EmptyState
        title="This match cannot be shown"
        message="Its data could not be read. A backup can restore it."
      />
    );
  }
  return (
    record && (
      <>
        <MatchSlab record={record} />
        <Button
          label="Open summary"
          note="players, timeline, PDF"
          tone={isMainAction ? 'primary' : 'plain'}
          onPress={() => navigation.navigate('Match', { matchId })}
        />
        <Overview record={record} oneColumn={width < THREE_COLUMN_WIDTH} />
      </>
    )
  );
}

/** It is empty while out of view, since its match may be reopened and played on. */
export function ResultPreview({
  matchId,
  isMainAction,
}: Omit<Props, 'matchId'> & { matchId?: string }) {
  const isInView = useIsFocused();
  return (
    <ScrollView
      key={matchId}
      tabIndex={0}
      style={styles.pane}
      contentContainerStyle={styles.content}
    >
      {matchId ? (
        isInView && <Result matchId={matchId} isMainAction={isMainAction} />
      ) : (
        <EmptyState
          title="No result to show"
          message="A finished match shows here, with its goals and rotation."
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg },
});
