import { useIsFocused } from '@react-navigation/native';
import { matchRecord } from '../../store/matches';
import { useMatch } from '../../store/matchHooks';

/** Follows a match only while the tab is in view: it stays mounted under Live, whose taps must not redraw it. */
export const useMatchInView = (matchId: string) =>
  useMatch(useIsFocused() ? matchId : undefined) ?? matchRecord(matchId);
