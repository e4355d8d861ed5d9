import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import UserRound from 'lucide-react-native/icons/user-round';
import { Platform } from 'react-native';
import { Icon, Text, Touchable } from '../components/ui';
import { useTranslation } from '../context/LanguageContext';
import { createThemedStyles } from '../context/ThemeContext';
import { radii } from '../theme';
import type { TabName } from './types';

const TAB_ICONS: Record<TabName, LucideIcon> = {
  MyStay: CalendarDays,
  Room: BedDouble,
  Access: KeyRound,
  Profile: UserRound,
  Dashboard: LayoutDashboard,
  Rooms: BedDouble,
  Areas: KeyRound,
  Stays: CalendarDays,
};

interface TabButtonProps {
  name: TabName;
  selected: boolean;
  onPress: () => void;
}

export function TabButton({ name, selected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`common.tabs.${name}`);
  const color = selected ? 'accent' : 'secondaryText';
  return (
    <Touchable
      // React Native maps the role `tab` to no VoiceOver trait.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-selected={selected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[styles.tab, selected && styles.selected]}
    >
      <Icon icon={TAB_ICONS[name]} color={color} />
      <Text
        variant={selected ? 'captionStrong' : 'caption'}
        color={color}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.field },
  // Tabs are equally wide, except that a longer label widens its tab.
  label: { minWidth: 50 },
}));
