import { plural, t } from '@lingui/core/macro';
import { useFocusEffect } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { CouldNotRead } from '../../components/CouldNotRead';
import {
  Button,
  EmptyState,
  Header,
  Icon,
  Screen,
  size,
  space,
} from '../../design-system';
import { askToEmpty } from '../../flows/recentlyDeleted';
import type { SettingsStackParams } from '../../routes';
import { DAYS_KEPT } from '../../storage/recentlyDeleted';
import {
  loadRecentlyDeleted,
  useRecentlyDeleted,
} from '../../store/recentlyDeleted';
import { DeletedCard } from './DeletedCard';

export function RecentlyDeleted({
  navigation,
}: NativeStackScreenProps<SettingsStackParams, 'RecentlyDeleted'>) {
  const items = useRecentlyDeleted(state => state.items);
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      setNow(Date.now());
      loadRecentlyDeleted();
    }, []),
  );
  const header = (
    <Header title={t`Recently deleted`} onBack={() => navigation.goBack()} />
  );

  if (!items?.length) {
    return (
      <Screen aboveTabs header={header}>
        {items === null && (
          <CouldNotRead
            title={t`It could not be read`}
            onRetry={loadRecentlyDeleted}
          />
        )}
        {items && (
          <EmptyState
            title={t`Nothing here`}
            message={plural(DAYS_KEPT, {
              other:
                'A team or match that you delete or replace waits here for # days, in case you want it back.',
            })}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen aboveTabs header={header} scrolls={false}>
      <FlatList
        data={items}
        tabIndex={0}
        initialNumToRender={8}
        windowSize={5}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => <DeletedCard item={item} now={now} />}
        ListHeaderComponent={
          <Banner
            mark={<Icon name="restore" size={44} color="signal" />}
            title={plural(DAYS_KEPT, { other: 'Kept for # days' })}
            detail={t`These are in no list, figure or export until you put them back.`}
          />
        }
        ListFooterComponent={
          <Button
            label={t`Empty Recently deleted`}
            icon="delete"
            onPress={() => askToEmpty(items)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    width: '100%',
    maxWidth: size.readable,
    alignSelf: 'center',
    gap: space.md,
    padding: space.lg,
    paddingTop: space.md,
  },
});
