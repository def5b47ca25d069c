import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { askToEnd } from '../../flows/askToEnd';
import { useIsOverlayOpen } from '../../design-system';
import { isTimeUp } from '../../engine/match/queries/reading';
import { useMatchValue } from '../../store/matchHooks';

// Outlives the screen, so that undoing the end of a period does not ask again at once.
const askedMatchIds = new Set<string>();

/** Asks once to end the period when its time runs out, after any open prompt. */
export function useTimeUpQuestion(matchId: string) {
  const hasRunOut = useMatchValue(matchId, isTimeUp);
  const isBusy = useIsOverlayOpen();
  const isFree = useIsFocused() && !isBusy;
  useEffect(() => {
    if (!hasRunOut) {
      askedMatchIds.delete(matchId);
    } else if (isFree && !askedMatchIds.has(matchId)) {
      askedMatchIds.add(matchId);
      askToEnd(matchId, 'period');
    }
  }, [matchId, hasRunOut, isFree]);
}
