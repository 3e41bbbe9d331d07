import { useIsFocused } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { InTabs } from '@/components/screen';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';

const TABS = [
  { route: 'index', name: 'today', icon: 'sunny-outline' },
  { route: 'companion', name: 'companion', icon: 'chatbubble-ellipses-outline' },
  { route: 'journal', name: 'journal', icon: 'book-outline' },
  { route: 'community', name: 'community', icon: 'people-outline' },
  { route: 'more', name: 'more', icon: 'grid-outline' },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View
      role="navigation"
      className="rounded-t-card border-t border-line-card bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-column flex-row self-center px-1">
        {TABS.map(({ route, name, icon }) => {
          const isCurrent = state.routes[state.index]?.name === route;
          const label = t(`shell.tabs.${name}`);
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={isCurrent}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => navigation.navigate(route)}
              className="flex-1 items-center gap-0.5 py-2"
            >
              <View
                className={`h-8 w-12 items-center justify-center rounded-full ${isCurrent ? 'bg-raised-3' : 'bg-transparent'}`}
              >
                <Icon name={icon} size={22} tone={isCurrent ? 'ink' : 'muted'} />
              </View>
              {/* Five names cannot grow and still fit, so they keep their size, as in the system's tab bars. */}
              <Text
                variant={isCurrent ? 'label' : 'small'}
                tone={isCurrent ? 'ink' : 'muted'}
                allowFontScaling={false}
                style={{ fontSize: 12, lineHeight: 16 }}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

/** In a browser the other tabs stay in the page behind this one, where the keyboard would still reach them. */
function TabPage({ children }: { children: ReactNode }) {
  return <View className={`flex-1 ${useIsFocused() ? '' : 'web:invisible'}`}>{children}</View>;
}

export function TabsLayout() {
  return (
    <InTabs value>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <TabPage>{children}</TabPage>}
        tabBar={(props) => <TabBar {...props} />}
      />
    </InTabs>
  );
}
