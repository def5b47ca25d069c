import { msg } from '@lingui/core/macro';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import {
  Icon,
  makeStyles,
  radius,
  size,
  space,
  spring,
  Text,
  Touchable,
  useLayout,
  type IconName,
} from '../design-system';
import { wordsFor } from '../i18n/phrases';
import type { TabParams } from '../routes';

const ICONS: Record<keyof TabParams, IconName> = {
  Teams: 'teams',
  Matches: 'calendar',
  Stats: 'stats',
  Settings: 'settings',
};

const tabName = wordsFor<keyof TabParams>({
  Teams: msg`Teams`,
  Matches: msg`Matches`,
  Stats: msg`Stats`,
  Settings: msg`Settings`,
});

type TabProps = {
  name: keyof TabParams;
  isActive: boolean;
  onPress: (name: string) => void;
};

const Tab = memo(({ name, isActive, onPress }: TabProps) => {
  const styles = useStyles();
  const { isWide } = useLayout();
  const pill = useAnimatedStyle(() => ({
    opacity: isActive ? 1 : 0,
    transform: [{ scaleX: withSpring(isActive ? 1 : 0.4, spring) }],
  }));
  const color = isActive ? 'action' : 'textSecond';
  return (
    <Touchable
      role="tab"
      label={tabName(name)}
      aria-selected={isActive}
      repeatable
      onPress={() => onPress(name)}
      style={[styles.tab, isWide && styles.wideTab]}
    >
      <View style={styles.icon}>
        <Animated.View style={[styles.pill, pill]} />
        <View>
          <Icon name={ICONS[name]} size={22} color={color} />
        </View>
      </View>
      <Text variant={isWide ? 'name' : 'nameSmall'} color={color}>
        {tabName(name)}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const open = useLatestCallback((name: string) => {
    // A tab's own stack answers this by going back to its first screen.
    navigation.emit({
      type: 'tabPress',
      target: state.routes.find(route => route.name === name)?.key,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  });
  const clear = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View role="tablist" style={[styles.bar, clear]}>
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          name={name as keyof TabParams}
          isActive={index === state.index}
          onPress={open}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    maxWidth: 200,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.xs + 2,
  },
  wideTab: { flexDirection: 'row', gap: space.sm },
  icon: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: radius.pill,
    backgroundColor: colors.actionTint,
  },
}));
