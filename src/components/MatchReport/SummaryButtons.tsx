import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Row, Stack, useLayout } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { shareResult } from '../../flows/shareResult';
import { useCast } from '../../store/matchHooks';
import { ExportPdfButton } from './ExportPdfButton';
import { IsNarrowPane } from './useReportLayout';

/** What a coach does after a match: play the next, or send the result or the report. */
export function SummaryButtons({ record }: { record: MatchRecord }) {
  const navigation = useNavigation();
  const cast = useCast(record);
  const isNarrowPane = use(IsNarrowPane);
  const isRoomy = useLayout().isTablet && !isNarrowPane;
  return (
    <Row gap={isRoomy ? 'md' : 'sm'} wrap>
      <Button
        label={t`Next match`}
        onPress={() =>
          navigation.navigate('MatchSetup', { afterId: record.match.id })
        }
        style={styles.grows}
      />
      <Button
        label={t`Share result`}
        text={isRoomy ? undefined : t`Share`}
        icon={isRoomy ? 'message' : undefined}
        onPress={() => shareResult(record, cast)}
        style={styles.grows}
      />
      <Stack style={styles.grows}>
        <ExportPdfButton record={record} isRoomy={isRoomy} />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ grows: { flexGrow: 1 } });
