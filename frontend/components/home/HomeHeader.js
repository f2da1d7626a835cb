import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import AppPressable from '@/components/ui/AppPressable';
import AppText from '@/components/ui/AppText';
import Avatar from '@/components/ui/Avatar';
import Column from '@/components/ui/Column';
import Row from '@/components/ui/Row';
import StatusPill from '@/components/ui/StatusPill';
import { useIsOnline } from '@/hooks/sync/useIsOnline';
import { useConfigStore } from '@/stores/configStore';
import styles from '@/styles/components/home/HomeHeader.styles';
import { getFirstName } from '@/utils/names';

export default function HomeHeader() {
  const { t } = useTranslation('home');
  const { staff, complex } = useConfigStore();
  const isOnline = useIsOnline();

  return (
    <Row>
      <AppPressable
        aria-label={t('openProfile')}
        onPress={() => router.navigate('/profile')}
        style={styles.profileButton}
      >
        <Avatar name={staff.name} />
      </AppPressable>
      <Column fill gap="none">
        <AppText role="heading" variant="heading" numberOfLines={1}>
          {staff.gateName}
        </AppText>
        <AppText variant="secondary" numberOfLines={1}>
          {`${complex.name} · ${getFirstName(staff.name)}`}
        </AppText>
      </Column>
      <StatusPill tone={isOnline ? 'success' : 'warning'} label={isOnline ? t('online') : t('offline')} />
    </Row>
  );
}
