import { t } from '@lingui/core/macro';
import { isToday } from 'date-fns/isToday';
import { useWatch } from 'react-hook-form';
import type { DetailsForm } from '../../components/MatchDetails/detailsForm';
import { Icon, Text, Touchable } from '../../design-system';
import { asWritten } from '../../engine/dates';
import { dotted } from '../../i18n/phrases';
import { formatAsWritten } from '../../presenters/matchFacts';
import { homeAwayName } from '../../presenters/names';
import { fixtureRow } from './fixtureRow';

type Props = { details: DetailsForm; onPress: () => void };

/** The details as one row of a card, which opens them. */
export function DetailsLine({ details, onPress }: Props) {
  const [competition, season, homeAway, dateTime, venue] = useWatch({
    control: details.form.control,
    name: ['competition', 'season', 'homeAway', 'dateTime', 'venue'],
  });
  const when = isToday(asWritten(dateTime))
    ? t`Today ${formatAsWritten(dateTime, 'time')}`
    : formatAsWritten(dateTime, 'dayAndTime');
  const line = dotted(
    competition ?? '',
    season,
    homeAwayName(homeAway),
    when,
    venue ?? '',
  );
  return (
    <Touchable
      label={t`Edit details: ${line}`}
      onPress={onPress}
      style={fixtureRow}
    >
      <Text variant="label" numberOfLines={2}>
        {line}
      </Text>
      <Icon name="edit" size={18} />
    </Touchable>
  );
}
