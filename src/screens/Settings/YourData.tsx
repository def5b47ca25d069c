import { t } from '@lingui/core/macro';
import {
  useFocusEffect,
  useNavigation,
  type NavigationProp,
} from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import {
  Button,
  Icon,
  ListCard,
  ListRow,
  Row,
  Section,
  Stack,
  Tag,
} from '../../design-system';
import { exportAllData } from '../../flows/files/exportFiles';
import { importFile } from '../../flows/files/importFile';
import { formatDate } from '../../i18n/dates';
import type { SettingsStackParams } from '../../routes';
import {
  loadRecentlyDeleted,
  useRecentlyDeleted,
} from '../../store/recentlyDeleted';
import { useSettings } from '../../store/settings';

function DeletedRow() {
  const navigation = useNavigation<NavigationProp<SettingsStackParams>>();
  const count = useRecentlyDeleted(({ items }) => items?.length);
  useFocusEffect(
    useCallback(() => {
      loadRecentlyDeleted();
    }, []),
  );
  return (
    <ListCard>
      <ListRow
        label={t`Recently deleted`}
        title={t`Recently deleted`}
        leading={<Icon name="delete" />}
        trailing={count ? <Tag label={String(count)} large /> : null}
        leadsOn
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    </ListCard>
  );
}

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
        <DeletedRow />
      </Stack>
    </Section>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
