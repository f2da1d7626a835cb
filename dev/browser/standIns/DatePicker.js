import { COLORS, FONTS, RADIUS, SPACING } from '@/styles/theme';

const inputStyle = {
  background: COLORS.raised,
  border: 0,
  borderRadius: RADIUS.input,
  color: COLORS.text,
  colorScheme: 'dark',
  font: `1rem ${FONTS.regular}`,
  padding: SPACING.lg,
};

export default function DatePicker({ value, onSelect }) {
  function handleChange(event) {
    if (event.target.value) onSelect(event.target.value);
  }

  return <input type="date" aria-label="Calendar" style={inputStyle} defaultValue={value} onChange={handleChange} />;
}
