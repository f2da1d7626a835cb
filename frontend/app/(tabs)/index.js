import { useTranslation } from 'react-i18next';

import InsideNowList from '@/components/access/InsideNowList';
import UnreadChatBanner from '@/components/chat/UnreadChatBanner';
import HomeHeader from '@/components/home/HomeHeader';
import HomeScanner from '@/components/home/HomeScanner';
import QuickActions from '@/components/home/QuickActions';
import SummaryCounts from '@/components/home/SummaryCounts';
import Column from '@/components/ui/Column';
import Row from '@/components/ui/Row';
import Screen from '@/components/ui/Screen';
import Scroller from '@/components/ui/Scroller';
import SectionLabel from '@/components/ui/SectionLabel';
import { useFeatures } from '@/hooks/ui/useFeatures';
import { useIsTablet } from '@/hooks/ui/useIsTablet';
import styles from '@/styles/app/(tabs)/index.styles';

export default function HomeScreen() {
  const { t } = useTranslation('home');
  const { hasAccess, hasChat } = useFeatures();
  const isTablet = useIsTablet();

  if (isTablet && hasAccess) {
    return (
      <Screen task="brand">
        <Row gap="lg" align="stretch" style={styles.panes}>
          <Scroller style={styles.scannerPane}>
            <HomeHeader />
            <HomeScanner />
            <QuickActions />
          </Scroller>
          <Column style={styles.activityPane}>
            {hasChat && <UnreadChatBanner />}
            <SummaryCounts />
            <SectionLabel style={styles.sectionLabel}>{t('insideNow')}</SectionLabel>
            <InsideNowList />
          </Column>
        </Row>
      </Screen>
    );
  }
  return (
    <Screen scroll task="brand">
      <HomeHeader />
      {hasChat && <UnreadChatBanner />}
      <HomeScanner />
      <SummaryCounts />
      <QuickActions />
    </Screen>
  );
}
