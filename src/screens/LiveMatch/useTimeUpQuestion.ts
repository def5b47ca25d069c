import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useBoardState } from '../../components/LineupBoard/boardContext';
import { useIsOverlayOpen } from '../../design-system';
import { isTimeUp } from '../../engine/match/queries/reading';
import { askToEnd, isAskingToEnd } from '../../flows/askToEnd';
import { useMatchValue } from '../../store/matchHooks';

// Outlives the screen, so that undoing the end of a period does not ask again at once.
const askedMatchIds = new Set<string>();

/** Asks once to end the period when its time runs out, after any entry that is under way. */
export function useTimeUpQuestion(matchId: string) {
  const hasRunOut = useMatchValue(matchId, isTimeUp);
  const isHolding = useBoardState(({ dragged, selected }) =>
    Boolean(hasRunOut && (dragged ?? selected)),
  );
  const isCovered = useIsOverlayOpen();
  const isFree = useIsFocused() && !isCovered && !isHolding;
  useEffect(() => {
    if (!hasRunOut) {
      askedMatchIds.delete(matchId);
    } else if (isAskingToEnd(matchId)) {
      askedMatchIds.add(matchId);
    } else if (isFree && !askedMatchIds.has(matchId)) {
      // The screen is free for an instant between a drop and the prompt that it opens.
      const timer = setTimeout(() => {
        askedMatchIds.add(matchId);
        askToEnd(matchId, 'period');
      });
      return () => clearTimeout(timer);
    }
  }, [matchId, hasRunOut, isFree]);
}
