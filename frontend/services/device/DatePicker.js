import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

/** The platform's calendar: a dialog on Android, inline on iOS. `value` and the selected day are `yyyy-MM-dd`. */
export default function DatePicker({ value, onSelect, onClose }) {
  const { i18n } = useTranslation();

  function handleChange(event, date) {
    onClose();
    if (event.type === 'set') onSelect(format(date, 'yyyy-MM-dd'));
  }

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      themeVariant="dark"
      locale={i18n.language}
      value={parseISO(value)}
      onChange={handleChange}
    />
  );
}
