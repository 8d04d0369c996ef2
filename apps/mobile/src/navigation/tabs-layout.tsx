import { Icon, spacing, Text, useTheme } from '@kalitka/ui';
import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { routeName: 'index', titleKey: 'home', icon: 'home' },
  { routeName: 'calls', titleKey: 'calls', icon: 'call' },
  { routeName: 'cameras', titleKey: 'cameras', icon: 'videocam' },
  { routeName: 'access', titleKey: 'access', icon: 'key' },
  { routeName: 'settings', titleKey: 'settings', icon: 'settings' },
] as const;

export function TabsLayout() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingHorizontal: spacing.xs,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
        tabBarLabel: ({ focused, children }) => (
          <Text
            variant="caption"
            color={getTabColor(focused)}
            allowFontScaling={false}
            style={styles.label}
          >
            {children}
          </Text>
        ),
      }}
    >
      {TABS.map(({ routeName, titleKey, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: t(`tabs.${titleKey}`),
            tabBarAccessibilityLabel: t(`tabs.${titleKey}`),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={getTabColor(focused)}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

function getTabColor(isFocused: boolean) {
  return isFocused ? 'accent' : 'textSecondary';
}

const styles = StyleSheet.create({
  // The longest Russian label needs the tab's full width on a 320-point screen.
  label: { fontSize: 11, letterSpacing: -0.1, marginHorizontal: -5 },
});
