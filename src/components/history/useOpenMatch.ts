import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Match } from '../../domain/match';

/** Opens a draft in setup, and any other match as it stands. */
export function useOpenMatch() {
  const navigation = useNavigation();
  return useCallback(
    ({ id, status }: Match) =>
      status === 'setup'
        ? navigation.navigate('MatchSetup', { draftId: id })
        : navigation.navigate('Match', { matchId: id, fromList: true }),
    [navigation],
  );
}
