import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppPressable from '@/components/ui/AppPressable';
import AppText from '@/components/ui/AppText';
import CountBadge from '@/components/ui/CountBadge';
import Icon from '@/components/ui/Icon';
import styles from '@/styles/components/navigation/TabButton.styles';
import { TONES } from '@/styles/theme';

export default function TabButton({ icon, tone, label, unreadCount, selected, onPress }) {
  const { t } = useTranslation();
  const colorProps = selected ? { tone } : { color: 'textSecondary' };

  return (
    <AppPressable
      role="tab"
      aria-selected={selected}
      aria-label={unreadCount ? t('tabs.withUnread', { label, count: unreadCount }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={selected ? icon : `${icon}-outline`} size="lg" {...colorProps} />
        <CountBadge count={unreadCount} tone={tone} style={styles.badge} />
      </View>
      <AppText variant="pill" numberOfLines={1} adjustsFontSizeToFit style={styles.label} {...colorProps}>
        {label}
      </AppText>
      <View style={[styles.indicator, selected && { backgroundColor: TONES[tone].color }]} />
    </AppPressable>
  );
}
