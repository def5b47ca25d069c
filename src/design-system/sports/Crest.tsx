import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../primitives/Text';
import { useTheme } from '../themes/theme';
import { crestFontSize } from './crestFontSize';
import { crestInk } from './crestInk';

export type CrestTeam = { initials: string; colour: string };

type Props = { team: CrestTeam; size?: number; onSlab?: boolean };

/** A team's diamond, in its colour and with its initials. */
export const Crest = memo(({ team, size = 36, onSlab }: Props) => {
  const { colors } = useTheme();
  const side = size * 0.76;
  const diamond = {
    width: side,
    height: side,
    margin: (size - side) / 2,
    borderRadius: size / 10,
    borderWidth: size > 48 ? 3 : 2,
    borderColor: onSlab ? colors.onSlab : colors.frame,
    backgroundColor: team.colour,
  };
  const letters = {
    fontSize: crestFontSize(team.initials, size),
    lineHeight: size * 0.42,
    color: crestInk(team.colour),
  };
  return (
    <View aria-hidden style={[styles.turned, diamond]}>
      <Text
        variant="figure"
        allowFontScaling={false}
        style={[styles.upright, letters]}
      >
        {team.initials}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  turned: {
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ rotate: '45deg' }],
  },
  upright: { transform: [{ rotate: '-45deg' }] },
});
