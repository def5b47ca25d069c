import { t } from '@lingui/core/macro';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button, Icon, Row, Section, Stack } from '../../design-system';
import { exportAllData } from '../../flows/files/exportFiles';
import { importFile } from '../../flows/files/importFile';
import { formatDate } from '../../i18n/dates';
import { useSettings } from '../../store/settings';

export function YourData() {
  const exportedAt = useSettings(({ lastExportAt }) => lastExportAt);
  return (
    <Section title={t`Your data`}>
      <Stack gap="md">
        {exportedAt ? (
          <Banner
            mark={<Icon name="privacy" size={44} color="actionOnSlab" />}
            title={formatDate(parseISO(exportedAt), 'date')}
            detail={t`Your last export. Anything newer is only on this device.`}
          />
        ) : (
          <Banner
            mark={<Icon name="archive" size={44} color="signal" />}
            title={t`No export yet`}
            detail={t`This device holds the only copy of your teams and matches.`}
          />
        )}
        <Row gap="md" wrap>
          <Button
            label={t`Export all data`}
            tone="primary"
            icon="share"
            onPress={exportAllData}
            style={styles.button}
          />
          <Button
            label={t`Import file`}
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
