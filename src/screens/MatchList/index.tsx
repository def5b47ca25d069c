import { useIsFocused, useNavigation } from '@react-navigation/native';
import { ReadingHistory } from '../../components/history/ReadingHistory';
import {
  Button,
  EmptyState,
  Header,
  IconButton,
  Screen,
} from '../../design-system';
import { useHistory } from '../../store/history';
import { Matches } from './Matches';

export function MatchList() {
  const navigation = useNavigation();
  const history = useHistory(useIsFocused());
  const isEmpty = history?.length === 0;
  const newMatch = {
    icon: 'add',
    label: 'New match',
    onPress: () => navigation.navigate('MatchSetup', {}),
  } as const;
  return (
    <Screen
      aboveTabs
      scrolls={isEmpty}
      header={<Header title="Matches" actions={<IconButton {...newMatch} />} />}
    >
      {!history && <ReadingHistory />}
      {history && !isEmpty && <Matches history={history} />}
      {isEmpty && (
        <EmptyState
          title="Play your first match"
          message="Name the opponent, pick your five and kick off. Every result is kept here."
        >
          <Button {...newMatch} label="Set up a match" tone="primary" />
        </EmptyState>
      )}
    </Screen>
  );
}
