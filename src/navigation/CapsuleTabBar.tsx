import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Settings from 'lucide-react-native/icons/settings';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '../components/atoms/Icon';
import { Text } from '../components/atoms/Text';
import { Touchable } from '../components/atoms/Touchable';
import { useTabBarLayout } from '../hooks/useTabBarLayout';
import { createStylesHook, radii, sizes, spacing } from '../theme';
import type { TabParamList } from './types';

type TabName = keyof TabParamList;

const ICONS: Record<TabName, LucideIcon> = {
  Study: BookOpen,
  Exams: ClipboardList,
  Hard: Target,
  Progress: ChartColumn,
  Settings,
};

/** iOS has no trait for a tab, so VoiceOver would read one as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const MAX_BAR_WIDTH = 420;
const ACTIVE_WIDTH = 112;
/** On a narrower window the active tab has room for its label only at the smaller size. */
const COMPACT_BELOW_WIDTH = 360;
const COMPACT_ACTIVE_WIDTH = 100;

interface TabProps {
  name: TabName;
  isActive: boolean;
  onPress: () => void;
}

function Tab({ name, isActive, onPress }: TabProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useWindowDimensions().width < COMPACT_BELOW_WIDTH;
  const activeWidth = isCompact ? COMPACT_ACTIVE_WIDTH : ACTIVE_WIDTH;
  const inactiveWidth = isCompact ? sizes.touchTarget : 48;
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(isActive ? activeWidth : inactiveWidth, { duration: 200 }),
  }));
  const label = t(`common.tabs.${name}`);
  return (
    <Touchable
      testID={`tab-${name}`}
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
    >
      <Animated.View
        style={[styles.tab, { height: inactiveWidth }, isActive && styles.activeTab, widthStyle]}
      >
        <Icon icon={ICONS[name]} color={isActive ? 'onAccent' : 'tabIcon'} />
        {isActive && (
          <Text
            variant={isCompact ? 'caption' : 'label'}
            weight="semibold"
            color="onAccent"
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
          >
            {label}
          </Text>
        )}
      </Animated.View>
    </Touchable>
  );
}

export function CapsuleTabBar({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const { bottom } = useTabBarLayout();
  return (
    <View style={[styles.frame, { bottom }]}>
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name as TabName}
            isActive={index === state.index}
            onPress={() => {
              // Lists that use `useScrollToTop` listen for this event.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_BAR_WIDTH,
    paddingHorizontal: sizes.tabBarMargin,
  },
  bar: {
    height: sizes.tabBar,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.tabBar,
    boxShadow: `0 8px 20px ${colors.shadow}`,
  },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.tabSurface,
    overflow: 'hidden',
  },
  activeTab: { backgroundColor: colors.accent },
}));
