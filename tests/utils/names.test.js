import { getInitials } from '@/utils/names';

test.each([
  ['María José de la Peña', 'MP'],
  ['  íñigo  ', 'Í'],
  ['𠮷田 太郎', '𠮷太'],
  ['', ''],
])('abbreviates %j as %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
