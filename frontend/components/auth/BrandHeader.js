import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import logoImage from '@/assets/images/splash-icon.png';
import AppText from '@/components/ui/AppText';
import Column from '@/components/ui/Column';
import { useIsShortWindow } from '@/hooks/ui/useIsShortWindow';
import styles from '@/styles/components/auth/BrandHeader.styles';

export default function BrandHeader() {
  const { t } = useTranslation('auth');
  const isShortWindow = useIsShortWindow();

  return (
    <Column gap={isShortWindow ? 'xs' : 'md'} align="center" style={!isShortWindow && styles.header}>
      <Image aria-hidden source={logoImage} style={isShortWindow ? styles.compactLogo : styles.logo} />
      <AppText role="heading" variant="hero">
        {t('appName')}
      </AppText>
      <AppText color="textSecondary">{t('tagline')}</AppText>
    </Column>
  );
}
