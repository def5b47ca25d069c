import { t } from '@lingui/core/macro';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { View } from 'react-native';
import {
  Icon,
  ListCard,
  makeStyles,
  Picker,
  radius,
  Row,
  size,
  space,
  Text,
} from '../../design-system';
import {
  withPair,
  type Member,
  type Pairs,
} from '../../engine/merging/pairing';
import { memberName } from '../../presenters/merging';

type Props = {
  going: Member[];
  staying: Member[];
  pairs: Pairs;
  onChange: (pairs: Pairs) => void;
};

/** Each player of the team that goes, beside who they are in the one that stays. */
export function PairList({ going, staying, pairs, onChange }: Props) {
  const styles = useStyles();
  // Those who need a look come first, and no row moves afterwards.
  const [members] = useState(() => sortBy(going, ({ id }) => id in pairs));
  const options = staying.map(member => ({
    value: member.id,
    label: memberName(member),
  }));
  const unpaired = t`Add as new`;
  return (
    <ListCard>
      {members.map(member => {
        const name = memberName(member);
        const partner = options.find(({ value }) => value === pairs[member.id]);
        return (
          <Row key={member.id} gap="sm" testID="pair" style={styles.row}>
            <Text variant="label" numberOfLines={3} style={styles.name}>
              {name}
            </Text>
            <Icon
              name={partner ? 'swap' : 'add'}
              size={16}
              color={partner ? 'action' : 'textSecond'}
            />
            <View style={styles.partner}>
              <Picker
                label={t`${name} is`}
                blank={unpaired}
                options={options}
                value={partner?.value}
                onChange={id => onChange(withPair(pairs, member.id, id))}
              >
                <Row gap="xs" style={[styles.face, partner && styles.paired]}>
                  <Text
                    variant="label"
                    color={partner ? 'text' : 'textSecond'}
                    numberOfLines={3}
                    style={styles.name}
                  >
                    {partner?.label ?? unpaired}
                  </Text>
                  <Icon name="expand" size={16} />
                </Row>
              </Picker>
            </View>
          </Row>
        );
      })}
    </ListCard>
  );
}

const useStyles = makeStyles(colors => ({
  row: {
    minHeight: size.row,
    padding: space.xs + 1,
    paddingLeft: space.md,
  },
  name: { flex: 1 },
  partner: { flex: 1.3 },
  face: {
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    borderWidth: size.frame,
    borderColor: colors.hairline,
    borderRadius: radius.control,
  },
  paired: {
    backgroundColor: colors.actionTint,
    borderColor: colors.actionTint,
  },
}));
