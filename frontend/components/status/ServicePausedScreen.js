import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Column from '@/components/ui/Column';
import Note from '@/components/ui/Note';
import Screen from '@/components/ui/Screen';
import StatusHero from '@/components/ui/StatusHero';
import { useToast } from '@/contexts/ToastContext';
import { useUnsentCount } from '@/hooks/sync/useUnsentCount';
import { getErrorMessage } from '@/services/api/errors';
import { refreshConfig } from '@/services/config';
import { signOut } from '@/services/session';
import { useConfigStore } from '@/stores/configStore';

export default function ServicePausedScreen() {
  const { t } = useTranslation('status');
  const { showError, showWarning } = useToast();
  const { name, pauseReason } = useConfigStore((state) => state.complex);
  const unsentCount = useUnsentCount();
  const signOutMutation = useMutation({ mutationFn: signOut });
  const retryMutation = useMutation({
    mutationFn: refreshConfig,
    onSuccess: ({ complex }) => {
      if (complex.status === 'paused') showWarning(t('paused.stillPaused'));
    },
    onError: (error) => showError(getErrorMessage(error)),
  });

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(t('paused.title'));
    // Android's back button would close the form underneath.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, [t]);

  const footer = (
    <>
      <Button
        icon="refresh"
        label={t('common:actions.retry')}
        loading={retryMutation.isPending}
        onPress={retryMutation.mutate}
      />
      <Button
        variant="outline"
        label={t('common:actions.signOut')}
        loading={signOutMutation.isPending}
        onPress={signOutMutation.mutate}
      />
    </>
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen scroll centered footer={footer}>
        <StatusHero
          tone="warning"
          icon="pause"
          title={t('paused.title')}
          message={t('paused.message', { complex: name })}
        />
        <Card>
          <Column gap="xs">
            <AppText variant="label">{t('paused.reason')}</AppText>
            <AppText variant="bodyStrong">{pauseReason || t('paused.noReason')}</AppText>
          </Column>
        </Card>
        <Note>{unsentCount > 0 ? t('paused.recordsKept', { count: unsentCount }) : t('paused.draftsKept')}</Note>
      </Screen>
    </View>
  );
}
