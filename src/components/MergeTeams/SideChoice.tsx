import { t } from '@lingui/core/macro';
import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import {
  Crest,
  Icon,
  inkFrame,
  ListRow,
  makeStyles,
  radius,
  Touchable,
} from '../../design-system';
import type { MergeSide } from '../../engine/merging/pairing';
import { formatDate } from '../../i18n/dates';
import { spokenList } from '../../i18n/phrases';
import { sideLine } from '../../presenters/merging';
import { useTeamIdentity } from '../../store/teams';

type Props = { side: MergeSide; stays: boolean; onPress: () => void };

export function SideChoice({ side, stays, onPress }: Props) {
  const styles = useStyles();
  const { team } = side.record;
  // Namesakes may have nothing else to tell them apart.
  const date = formatDate(parseISO(team.createdAt), 'date');
  const facts = [sideLine(side), t`Created on ${date}`];
  return (
    <Touchable
      role="radio"
      aria-checked={stays}
      label={spokenList(team.name, ...facts)}
      onPress={onPress}
    >
      <ListRow
        title={team.name}
        detail={facts.join('\n')}
        selected={stays}
        leading={<Crest team={useTeamIdentity(team.id)} />}
        trailing={
          <View style={[styles.radio, stays && styles.chosen]}>
            {stays && <Icon name="check" size={16} color="onAction" />}
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  radio: {
    ...inkFrame(colors),
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chosen: { backgroundColor: colors.action },
}));
