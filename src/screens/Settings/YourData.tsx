import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { exportAllData, importFile } from '../../components/transfer';
import { Button, Icon, Row, Section, Stack } from '../../design-system';
import { useSettings } from '../../store/settings';

export function YourData() {
  const exportedAt = useSettings(({ lastExportAt }) => lastExportAt);
  return (
    <Section title="Your data">
      <Stack gap="md">
        {exportedAt ? (
          <Banner
            mark={<Icon name="privacy" size={44} color="actionOnSlab" />}
            title={format(parseISO(exportedAt), 'd MMM yyyy')}
            detail="Your last export. Anything newer is only on this device."
          />
        ) : (
          <Banner
            mark={<Icon name="archive" size={44} color="signal" />}
            title="No export yet"
            detail="This device holds the only copy of your teams and matches."
          />
        )}
        <Row gap="md" wrap>
          <Button
            label="Export all data"
            tone="primary"
            icon="share"
            onPress={exportAllData}
            style={styles.button}
          />
          <Button
            label="Import file"
            icon="import"
            onPress={importFile}
            style={styles.button}
          />
        </Row>
      </Stack>
    </Section>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
