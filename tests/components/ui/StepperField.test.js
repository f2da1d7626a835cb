import '@/services/i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';

import StepperField from '@/components/ui/StepperField';

test.each([
  [2, 'one more', 3],
  ['7', 'one less', 6],
  ['', 'one more', 1],
  ['abc', 'one more', 1],
  ['500', 'one less', 99],
])('steps %j by %s to %i', (value, direction, expectedValue) => {
  const onChange = jest.fn();
  render(<StepperField label="Packages" min={1} max={99} value={value} onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: `Packages: ${direction}` }));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
