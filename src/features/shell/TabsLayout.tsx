import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { createStylesHook, RADIUS, SPACING } from '@/components/theme';
import { Touchable } from '@/components/Touchable';

const TABS = [
  { name: 'index', icon: 'home' },
  { name: 'drills', icon: 'grid' },
  { name: 'progress', icon: 'stats-chart' },
  { name: 'medals', icon: 'ribbon' },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const tone = isSelected ? 'brand' : 'neutral';
        return (
          <Touchable
            key={name}
            testID={`tab-${name}`}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View collapsable={false} style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon name={isSelected ? icon : `${icon}-outline`} size={22} tone={tone} />
            </View>
            <AppText variant="micro" tone={tone} maxFontSizeMultiplier={1.3}>
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabsLayout() {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: SPACING.sm,
    backgroundColor: palette.card,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.inset,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  pill: {
    width: 58,
    height: 32,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedPill: { backgroundColor: palette.tones.brand.tint },
}));
