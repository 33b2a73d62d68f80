import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Calendar from 'lucide-react-native/icons/calendar';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeTabPosition } from '../design-system/describeTabPosition.ts';
import { Icon, type IconComponent } from '../design-system/Icon.tsx';
import { spacing } from '../design-system/layout.ts';
import { PressableScale } from '../design-system/PressableScale.tsx';
import { Text } from '../design-system/Text.tsx';
import { useTheme } from '../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../design-system/typography.ts';

const TAB_ICONS: Record<string, IconComponent> = {
  Today: CircleDot,
  Ideas: Lightbulb,
  Calendar,
  Insights: ChartNoAxesColumn,
  Settings: Settings2,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: Math.max(insets.bottom, spacing.xs),
          backgroundColor: colors.background,
          borderColor: colors.separator,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accentText' : 'textTertiary';
        const icon = TAB_ICONS[route.name];
        const selectTab = (): void => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(route.name);
        };
        return (
          <PressableScale
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            accessibilityValue={{ text: describeTabPosition(index, state.routes.length) }}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={route.name}
            onPress={selectTab}
            style={styles.tab}
          >
            {icon && <Icon icon={icon} size={24} color={color} strokeWidth={isSelected ? 2.25 : 1.75} />}
            <Text variant="caption" color={color} maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
              {route.name}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: spacing.sm, borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: 'center', gap: 3, minHeight: 49, paddingTop: spacing.sm },
});
