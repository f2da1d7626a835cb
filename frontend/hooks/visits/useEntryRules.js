import { useTranslation } from 'react-i18next';

import { normalizePlate } from '@/utils/visits';

const MAX_NAME_LENGTH = 120;
const MAX_NOTE_LENGTH = 500;
const MAX_PLATE_LENGTH = 16;

/** Returns the react-hook-form rules of the Access Form's fields, by field name. */
export function useEntryRules() {
  const { t } = useTranslation('access');

  function checkLength(text, maxLength) {
    return text.trim().length <= maxLength || t('errors.tooLong', { maxLength });
  }

  return {
    personType: { deps: ['photos'] },
    name: { validate: (name) => (name.trim() ? checkLength(name, MAX_NAME_LENGTH) : t('errors.nameRequired')) },
    company: { validate: (company) => checkLength(company, MAX_NAME_LENGTH) },
    unitId: { required: t('errors.unitRequired') },
    residentId: { required: t('errors.residentRequired') },
    plate: { validate: (plate) => checkLength(normalizePlate(plate), MAX_PLATE_LENGTH), deps: ['photos'] },
    note: { validate: (note) => checkLength(note, MAX_NOTE_LENGTH) },
  };
}
