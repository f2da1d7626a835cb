import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import InsideNowList from '@/components/access/InsideNowList';
import UnreadChatBanner from '@/components/chat/UnreadChatBanner';
import HomeHeader from '@/components/home/HomeHeader';
import HomeScanner from '@/components/home/HomeScanner';
import QuickActions from '@/components/home/QuickActions';
import SummaryCounts from '@/components/home/SummaryCounts';
import Column from '@/components/ui/Column';
import Screen from '@/components/ui/Screen';
import Scroller from '@/components/ui/Scroller';
import SectionLabel from '@/components/ui/SectionLabel';
import { useFeatures } from '@/hooks/ui/useFeatures';
import { useIsTablet } from '@/hooks/ui/useIsTablet';
import styles from '@/styles/app/(tabs)/index.styles';

export default function HomeScreen() {
  const { t } = useTranslation('home');
  const { hasAccess, hasChat } = useFeatures();
  const { width, height } = useWindowDimensions();
  const hasActivityPane = useIsTablet() && hasAccess;
  const isLandscape = width > height;
  const chatBanner = hasChat && <UnreadChatBanner />;

  // The scanner keeps its position in the tree in every layout, so that rotation does not reset it.
  return (
    <Screen task="brand">
      <Column fill gap="lg" style={isLandscape && styles.sideBySide}>
        <Scroller style={styles.scannerPane}>
          <HomeHeader />
          {!hasActivityPane && chatBanner}
          <HomeScanner />
          {!hasActivityPane && <SummaryCounts />}
          <QuickActions />
        </Scroller>
        {hasActivityPane && (
          <Column style={isLandscape ? styles.rightPane : styles.bottomPane}>
            {chatBanner}
            <SummaryCounts />
            <SectionLabel style={styles.sectionLabel}>{t('insideNow')}</SectionLabel>
            <InsideNowList />
          </Column>
        )}
      </Column>
    </Screen>
  );
}
