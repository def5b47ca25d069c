import { t } from '@lingui/core/macro';
import { useIsFocused } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { IsNarrowPane } from '../../components/MatchReport/useReportLayout';
import { useSummary } from '../../components/MatchReport/useSummary';
import {
  EmptyState,
  IconButton,
  Row,
  space,
  Stack,
  Text,
  useLayout,
} from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { useMatch } from '../../store/matchHooks';

function Summary({ record }: { record: MatchRecord }) {
  const { title, onMore, slab, segments, pane, mainButton, panels } =
    useSummary(record);
  const isNarrow = !useLayout().isVeryWide;
  return (
    <IsNarrowPane value={isNarrow}>
      <Row gap="sm" style={styles.heading}>
        <Text
          variant="title"
          role="heading"
          numberOfLines={1}
          style={styles.title}
        >
          {isNarrow ? t`Summary` : title}
        </Text>
        <Stack style={styles.buttons}>{mainButton}</Stack>
        <IconButton icon="more" label={t`More`} onPress={onMore} />
      </Row>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {slab}
        {segments}
        {pane}
      </ScrollView>
      {panels}
    </IsNarrowPane>
  );
}

/** The chosen result, beside the list. It is empty while out of view, since its match may be played on. */
export function SummaryPane({ matchId }: { matchId?: string }) {
  const isInView = useIsFocused();
  const record = useMatch(isInView ? matchId : undefined);
  return (
    <Stack fill>
      {record && <Summary key={matchId} record={record} />}
      {!matchId && (
        <EmptyState
          title={t`No result to show`}
          message={t`A finished match shows here, with its goals and rotation.`}
        />
      )}
      {matchId && isInView && record === null && (
        <EmptyState
          title={t`This match cannot be shown`}
          message={t`Its data could not be read. A backup can restore it.`}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.md,
  },
  title: { flex: 1 },
  buttons: { width: 268 },
  content: { gap: space.md, padding: space.lg, paddingTop: 0 },
});
