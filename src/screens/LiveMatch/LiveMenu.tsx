import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { openCorrection } from '../../components/corrections/openCorrection';
import {
  formatItem,
  tiebreakItems,
} from '../../components/MatchFormat/menuItems';
import { PromptClock } from '../../components/prompts/ClockToggle';
import { Menu } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { isLastPeriod } from '../../domain/periods';
import {
  backToSetup,
  isBeforeKickOff,
} from '../../engine/match/commands/beforeKickOff';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { askToEnd } from '../../flows/askToEnd';
import { useDeleteMatch } from '../../flows/useDeleteMatch';
import { TO_MATCHES } from '../../flows/useLeaveMatch';
import { runOnMatch } from '../../store/matches';

type Props = {
  record: MatchRecord;
  onOpen: (panel: 'clock' | 'details' | { guestId?: undefined }) => void;
  onClose: () => void;
};

/** What More opens. */
export function LiveMenu({ record, onOpen, onClose }: Props) {
  const matchId = record.match.id;
  const navigation = useNavigation();
  const askToDelete = useDeleteMatch(record);

  function openSetup() {
    if (acceptedOrTold(runOnMatch(matchId, backToSetup))) {
      navigation.dispatch(TO_MATCHES);
      navigation.navigate('MatchSetup', { draftId: matchId });
    }
  }

  return (
    <Menu
      title={t`Match`}
      action={<PromptClock record={record} />}
      onClose={onClose}
      items={[
        isBeforeKickOff(record) && {
          label: t`Back to setup`,
          icon: 'reopen',
          onPress: openSetup,
        },
        {
          label: t`Adjust clock`,
          icon: 'clock',
          onPress: () => onOpen('clock'),
        },
        {
          label: t`Minutes`,
          icon: 'stats',
          onPress: () => openCorrection(matchId, { of: 'minutes' }),
        },
        {
          label: t`Guests and late arrivals`,
          icon: 'addPerson',
          onPress: () => onOpen({}),
        },
        {
          label: t`End period`,
          detail: isLastPeriod(record.match)
            ? t`It is the last one, so the match ends`
            : undefined,
          icon: 'timeout',
          onPress: () => askToEnd(matchId, 'period'),
        },
        {
          label: t`End match`,
          icon: 'stop',
          onPress: () => askToEnd(matchId, 'match'),
        },
        ...tiebreakItems(record),
        formatItem(record),
        {
          label: t`Edit details`,
          icon: 'edit',
          onPress: () => onOpen('details'),
        },
        {
          label: t`Delete`,
          icon: 'delete',
          destructive: true,
          onPress: askToDelete,
        },
      ]}
    />
  );
}
