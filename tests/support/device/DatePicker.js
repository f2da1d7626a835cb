import { TextInput } from 'react-native';

export default function DatePicker({ value, onSelect }) {
  return <TextInput aria-label="Calendar" value={value} onChangeText={onSelect} />;
}
