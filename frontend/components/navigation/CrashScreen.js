import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import Button from '@/components/ui/Button';
import Column from '@/components/ui/Column';
import Note from '@/components/ui/Note';
import Scroller from '@/components/ui/Scroller';
import StatusHero from '@/components/ui/StatusHero';
import { flushDrafts } from '@/services/sync/drafts';
import styles from '@/styles/components/navigation/CrashScreen.styles';

/** The root error boundary. It renders outside the root layout's providers, so it cannot use Screen. */
export default function CrashScreen({ retry }) {
  const { t } = useTranslation();

  useEffect(() => {
    SplashScreen.hide();
    flushDrafts();
  }, []);

  return (
    <SafeAreaView style={styles.page}>
      <Column fill style={styles.content}>
        <Scroller contentContainerStyle={styles.centered}>
          <StatusHero tone="warning" icon="construct" title={t('crash.title')} message={t('crash.message')} />
          <Note icon="save-outline">{t('crash.draftsKept')}</Note>
        </Scroller>
        <Button icon="refresh" label={t('crash.restart')} onPress={retry} />
      </Column>
    </SafeAreaView>
  );
}
