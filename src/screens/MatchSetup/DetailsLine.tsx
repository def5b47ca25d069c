import { t } from '@lingui/core/macro';
import { isToday } from 'date-fns/isToday';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { DetailsForm } from '../../components/MatchDetails/detailsForm';
import { Icon, size, space, Text, Touchable } from '../../design-system';
import { asWritten } from '../../engine/dates';
import { dotted } from '../../i18n/phrases';
import { formatAsWritten } from '../../presenters/matchFacts';
import { homeAwayName } from '../../presenters/names';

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
      style={styles.row}
    >
      <Text variant="label" numberOfLines={2}>
        {line}
      </Text>
      <Icon name="edit" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.lg,
  },
});
