import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Column from '@/components/ui/Column';
import IconTile from '@/components/ui/IconTile';
import Row from '@/components/ui/Row';
import { useSummary } from '@/hooks/sync/useSummary';
import { useFeatures } from '@/hooks/ui/useFeatures';
import styles from '@/styles/components/home/SummaryCounts.styles';

function CountCard({ icon, tone, count, label, href }) {
  return (
    <Card aria-label={`${label}: ${count}`} onPress={() => router.navigate(href)} style={styles.card}>
      <IconTile icon={icon} tone={tone} />
      <Column gap="none" style={styles.text}>
        <AppText variant="stat">{count}</AppText>
        <AppText variant="caption">{label}</AppText>
      </Column>
    </Card>
  );
}

export default function SummaryCounts() {
  const { t } = useTranslation('home');
  const { hasAccess, hasParcels } = useFeatures();
  const { activeVisitCount, pendingParcelCount } = useSummary();

  if (!hasAccess && !hasParcels) return null;
  return (
    <Row gap="sm" align="stretch">
      {hasAccess && (
        <CountCard icon="people" tone="access" count={activeVisitCount} label={t('activeVisits')} href="/access" />
      )}
      {hasParcels && (
        <CountCard icon="cube" tone="parcels" count={pendingParcelCount} label={t('pendingParcels')} href="/parcels" />
      )}
    </Row>
  );
}
