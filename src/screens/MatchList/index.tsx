import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { ReadingHistory } from '../../components/history/ReadingHistory';
import {
  Button,
  EmptyState,
  Header,
  IconButton,
  Screen,
} from '../../design-system';
import { useHistory } from '../../store/history';
import { MatchBrowser } from './MatchBrowser';

export function MatchList() {
  const navigation = useNavigation();
  const history = useHistory(navigation);
  const setUp = () => navigation.navigate('MatchSetup', {});
  const header = (
    <Header
      title={t`Matches`}
      actions={<IconButton icon="add" label={t`New match`} onPress={setUp} />}
    />
  );
  if (history?.length) {
    return <MatchBrowser history={history} header={header} />;
  }
  return (
    <Screen aboveTabs header={header}>
      {history ? (
        <EmptyState
          title={t`Play your first match`}
          message={t`Name the opponent, pick your five and kick off. Every result is kept here.`}
        >
          <Button
            label={t`Set up a match`}
            tone="primary"
            icon="add"
            onPress={setUp}
          />
        </EmptyState>
      ) : (
        <ReadingHistory />
      )}
    </Screen>
  );
}
