import { useTranslation } from 'react-i18next';

import Input from './Input';

const MAX_SEARCH_LENGTH = 100;

export default function SearchField({ value, onChange, placeholder, ...inputProps }) {
  const { t } = useTranslation();
  const clearAction = { icon: 'close-circle', label: t('fields.clearSearch'), onPress: () => onChange('') };

  return (
    <Input
      role="searchbox"
      aria-label={placeholder}
      icon="search-outline"
      action={value ? clearAction : undefined}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_SEARCH_LENGTH}
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      {...inputProps}
    />
  );
}
