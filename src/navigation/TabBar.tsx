import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useBarMaxFontScale } from '@/hooks/useBarMaxFontScale';
import type { IconName } from '@/lib/types/common';
import type { TabParamList } from '@/lib/types/routes';

const TAB_ICONS: Record<keyof TabParamList, { selected: IconName; unselected: IconName }> = {
  Home: { selected: 'home', unselected: 'home-outline' },
  Checklist: { selected: 'checkmark-circle', unselected: 'checkmark-circle-outline' },
  Expenses: { selected: 'pie-chart', unselected: 'pie-chart-outline' },
  Vendors: { selected: 'people', unselected: 'people-outline' },
  Documents: { selected: 'document-text', unselected: 'document-text-outline' },
};

// iOS has no trait for `tab` or `tablist`. VoiceOver reads the buttons of a `tabbar` as tabs.
const BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Unlike React Navigation's own bar, which has a fixed height, this one grows with its labels. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const maxFontScale = useBarMaxFontScale();

  function handlePress(route: { key: string; name: string }): void {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      testID="tab-bar"
      accessibilityRole={BAR_ROLE}
      className="flex-row justify-center border-t-hairline border-separator bg-surface"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icons = TAB_ICONS[route.name as keyof TabParamList];
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-label={route.name}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={route.name}
            onPress={() => handlePress(route)}
            className="max-w-36 shrink grow items-center gap-0.5 py-2"
          >
            <AppIcon
              name={isSelected ? icons.selected : icons.unselected}
              size={24}
              color={color}
            />
            <AppText
              variant="chip"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScale}
              style={{ fontSize: 12 }}
            >
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
