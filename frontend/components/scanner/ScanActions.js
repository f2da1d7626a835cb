import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import CallButton from '@/components/calls/CallButton';
import Button from '@/components/ui/Button';
import Row from '@/components/ui/Row';
import { useFeatures } from '@/hooks/ui/useFeatures';
import { useExitVisit } from '@/hooks/visits/useExitVisit';
import { returnToScanner } from '@/services/navigation';
import { getEntryParams, getScanActions } from '@/utils/scanActions';

export default function ScanActions({ result }) {
  const { t } = useTranslation('scanner');
  const { canEnter, canExit, canHandOver, canCallHost } = getScanActions(result, useFeatures());
  const exitVisit = useExitVisit();
  // Unlike a promise callback, the onSuccess of mutate() is dropped once a newer scan has unmounted these actions.
  const exitMutation = useMutation({ mutationFn: (visit) => exitVisit(visit) });

  function handleExit() {
    return exitMutation.mutateAsync(result.openVisit, { onSuccess: (hasExited) => hasExited && returnToScanner() });
  }

  return (
    <>
      {canHandOver && (
        <Button
          tone="parcels"
          icon="cube"
          label={t('actions.handOver')}
          onPress={() => router.navigate('/parcel-handover?source=scan')}
        />
      )}
      {(canEnter || canExit) && (
        <Row equal>
          {canEnter && (
            <Button
              variant={canExit ? 'outline' : 'filled'}
              icon="log-in-outline"
              label={canExit ? t('actions.logEntry') : t('actions.registerEntry')}
              onPress={() => router.navigate({ pathname: '/access-form', params: getEntryParams(result) })}
            />
          )}
          {canExit && (
            <Button
              icon="log-out-outline"
              label={t('actions.logExit')}
              loading={exitMutation.isPending}
              onPress={handleExit}
            />
          )}
        </Row>
      )}
      {canCallHost && <CallButton label={t('actions.callHost')} unitId={result.pass.unitId} />}
      {!canHandOver && (
        <Button variant="outline" icon="scan-outline" label={t('actions.scanAnother')} onPress={returnToScanner} />
      )}
    </>
  );
}
