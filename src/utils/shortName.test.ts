import { getShortName } from './shortName';

it.each([
  ['Malee Wongsa', 'Malee'],
  ['Mrs. Malee Wongsa', 'Mrs. Malee'],
  ['นาง มาลี วงศ์สา', 'นาง มาลี'],
  ['คุณยาย', 'คุณยาย'],
])('shortens %s to %s', (name, expectedName) => {
  expect(getShortName(name, [name])).toBe(expectedName);
});

it('keeps the surname when two people share a given name', () => {
  expect(getShortName('Malee Wongsa', ['Malee Wongsa', 'Malee Srisuk'])).toBe('Malee Wongsa');
});
