import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ChipGroup from '@/components/ui/ChipGroup';
import FormField from '@/components/ui/FormField';
import ResidentPickerField from '@/components/ui/ResidentPickerField';
import Row from '@/components/ui/Row';
import TextField from '@/components/ui/TextField';
import UnitPickerField from '@/components/ui/UnitPickerField';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useEntryRules } from '@/hooks/visits/useEntryRules';
import { GUEST_TYPES, PERSON_TYPES } from '@/utils/visits';

import EntryPhotosField from './EntryPhotosField';

export default function EntryFields({ form }) {
  const { t } = useTranslation('access');
  const { control } = form;
  const { residents } = useDirectory();
  const rules = useEntryRules();
  const [personType, unitId, passId] = useWatch({ control, name: ['personType', 'unitId', 'passId'] });
  const isResident = personType === 'resident';
  const typeOptions = (passId ? GUEST_TYPES : PERSON_TYPES).map((value) => ({
    value,
    label: t(`personTypes.${value}`),
  }));

  function bindField(name) {
    return { control, name, rules: rules[name] };
  }

  // A resident's entry takes its name from the directory.
  function selectResident(residentId = null) {
    form.setValue('residentId', residentId, { shouldValidate: residentId !== null });
    form.setValue('name', residents.find(({ id }) => id === residentId)?.name ?? form.getValues('name'));
  }

  return (
    <>
      <FormField
        {...bindField('personType')}
        as={ChipGroup}
        fill
        aria-label={t('fields.personType')}
        options={typeOptions}
        onChange={(newType) => newType !== personType && selectResident(null)}
      />
      {!isResident && (
        <FormField
          {...bindField('name')}
          as={TextField}
          label={t('fields.name')}
          autoCapitalize="words"
          autoCorrect={false}
        />
      )}
      {personType === 'supplier' && (
        <FormField
          {...bindField('company')}
          as={TextField}
          label={t('fields.company')}
          placeholder={t('fields.optional')}
          autoCapitalize="words"
        />
      )}
      <Row equal>
        <FormField
          {...bindField('unitId')}
          as={UnitPickerField}
          disabled={Boolean(passId)}
          onChange={(_unitId, residentId) => isResident && selectResident(residentId)}
        />
        <FormField
          {...bindField('plate')}
          as={TextField}
          label={t('fields.plate')}
          placeholder={t('fields.noVehicle')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Row>
      {isResident && (
        <FormField {...bindField('residentId')} as={ResidentPickerField} unitId={unitId} onChange={selectResident} />
      )}
      <EntryPhotosField control={control} />
      <FormField {...bindField('note')} as={TextField} label={t('fields.note')} placeholder={t('fields.optional')} />
    </>
  );
}
