import { useTranslation } from 'react-i18next';

import ChipGroup from '@/components/ui/ChipGroup';
import Field from '@/components/ui/Field';
import SwitchRow from '@/components/ui/SwitchRow';
import { updatePreferences, usePreferencesStore } from '@/stores/preferencesStore';

// Each language is named in itself, so that it can be found from any other.
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
];

export default function DevicePreferences() {
  const { t } = useTranslation('profile');
  const preferences = usePreferencesStore();

  return (
    <>
      <ChipGroup
        fill
        label={t('language')}
        options={[{ value: null, label: t('deviceLanguage') }, ...LANGUAGE_OPTIONS]}
        value={preferences.language}
        onChange={(language) => updatePreferences({ language })}
      />
      <Field label={t('sound')}>
        <SwitchRow
          icon={preferences.isMuted ? 'volume-mute' : 'volume-high'}
          title={t('mute')}
          subtitle={t('muteDescription')}
          value={preferences.isMuted}
          onChange={(isMuted) => updatePreferences({ isMuted })}
        />
      </Field>
    </>
  );
}
