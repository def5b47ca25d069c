import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, Row, Stack } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { ExportPdfButton } from './ExportPdfButton';

/** What a coach does after a match: play the next, or send the report. */
export function SummaryButtons({ record }: { record: MatchRecord }) {
  const navigation = useNavigation();
  return (
    <Row gap="md">
      <Button
        label={t`Next match`}
        onPress={() =>
          navigation.navigate('MatchSetup', { afterId: record.match.id })
        }
      />
      <Stack style={styles.main}>
        <ExportPdfButton record={record} />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ main: { flexGrow: 1, flexShrink: 1 } });
