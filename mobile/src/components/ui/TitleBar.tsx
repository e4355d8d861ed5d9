import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../context/LanguageContext';
import { columnStyle, sizes, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TitleBarProps {
  title?: string;
  /** IconButtons at the end of the bar. */
  actions?: ReactNode;
}

export function LargeTitleBar({ title, actions }: TitleBarProps) {
  return (
    <View style={styles.bar}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {actions}
    </View>
  );
}

export function BackTitleBar({ title, actions }: TitleBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.bar, styles.backBar]}>
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
      {title ? (
        <Text
          role="heading"
          variant="bodyStrong"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  backBar: { ...columnStyle, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  title: { flex: 1, minWidth: 0 },
  // The minimum width equals the back button's, which centres the title.
  actions: { flexDirection: 'row', gap: spacing.xs, minWidth: sizes.touchTarget },
});
