import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import IconTile from '@/components/ui/IconTile';
import Row from '@/components/ui/Row';
import { useFeatures } from '@/hooks/ui/useFeatures';
import styles from '@/styles/components/home/QuickActions.styles';

function QuickAction({ icon, tone, label, href }) {
  return (
    <Card aria-label={label} onPress={() => router.navigate(href)} style={styles.card}>
      <IconTile variant="filled" icon={icon} tone={tone} />
      <AppText variant="tileLabel" align="center">
        {label}
      </AppText>
    </Card>
  );
}

export default function QuickActions() {
  const { t } = useTranslation('home');
  const { hasAccess, hasParcels, hasCalls } = useFeatures();

  return (
    <Row gap="sm" align="stretch">
      {hasAccess && <QuickAction icon="person-add" tone="access" label={t('newAccess')} href="/access-form" />}
      {hasParcels && <QuickAction icon="cube" tone="parcels" label={t('receiveParcel')} href="/parcel-intake" />}
      {hasCalls && <QuickAction icon="call" tone="calls" label={t('callResident')} href="/call" />}
    </Row>
  );
}
