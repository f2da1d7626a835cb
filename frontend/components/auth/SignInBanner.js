import { useTranslation } from 'react-i18next';

import Banner from '@/components/ui/Banner';
import { getErrorCode, getErrorMessage } from '@/services/api/errors';
import { useSessionStore } from '@/stores/sessionStore';

/** Explains the sign-in `error` or, without one, that the previous session expired. */
export default function SignInBanner({ error }) {
  const { t } = useTranslation('auth');
  const isExpired = useSessionStore((state) => state.isExpired);

  if (error) {
    const code = getErrorCode(error);
    return (
      <Banner
        aria-live="assertive"
        tone="danger"
        icon="alert-circle"
        title={t(`errors.${code}.title`, t('failedTitle'))}
        message={t(`errors.${code}.message`, getErrorMessage(error))}
      />
    );
  }
  if (!isExpired) return null;
  return <Banner tone="warning" icon="time" title={t('expired.title')} message={t('expired.message')} />;
}
