import { Tabs } from 'expo-router/js-tabs';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconSource } from '../ui/icon.tsx';
import { TYPOGRAPHY, useColors } from '../ui/theme.ts';

const TAB_BAR_HEIGHT = 62;
/** Below this width the longest label, "Bewerbungen", fits only at the smaller font size. */
const NARROW_WINDOW_WIDTH = 380;
const NARROW_LABEL_STYLE = { ...TYPOGRAPHY.caption, fontSize: 11 };

function TabLayout({ tabs }: { tabs: { name: string; title: string; icon: IconSource }[] }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: width < NARROW_WINDOW_WIDTH ? NARROW_LABEL_STYLE : TYPOGRAPHY.caption,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, backgroundColor: colors.surface },
      }}
    >
      {tabs.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => <Icon source={icon} color={focused ? 'primary' : 'textMuted'} size={24} />,
          }}
        />
      ))}
    </Tabs>
  );
}

export function TradespersonTabLayout(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabLayout
      tabs={[
        { name: 'jobs', title: t('common.tabs.jobs'), icon: Search },
        { name: 'saved', title: t('common.tabs.saved'), icon: Bookmark },
        { name: 'applications', title: t('common.tabs.applications'), icon: Send },
        { name: 'profile', title: t('common.tabs.profile'), icon: User },
      ]}
    />
  );
}

export function CompanyTabLayout(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabLayout
      tabs={[
        { name: 'offers', title: t('common.tabs.offers'), icon: Briefcase },
        { name: 'search', title: t('common.tabs.search'), icon: Search },
        { name: 'saved-candidates', title: t('common.tabs.saved'), icon: Bookmark },
        { name: 'company', title: t('common.tabs.company'), icon: Building },
      ]}
    />
  );
}
