import { formatCoordinates, parseCoordinates } from './coordinates';

it.each([
  '13.7262, 100.5293',
  ' (13.7262,100.5293) ',
  '13.7262 100.5293',
  '๑๓.๗๒๖๒, ๑๐๐.๕๒๙๓',
  '13.7262° N, 100.5293° E',
  `13°43'34.32"N 100°31'45.48"E`,
  'geo:13.7262,100.5293?z=17',
  'https://www.google.com/maps/@13.7262,100.5293,17z',
  'https://www.google.com/maps/place/Silom/@13.7,100.5,17z/data=!8m2!3d13.7262!4d100.5293',
  'https://www.google.com/maps/search/?api=1&query=13.7262%2C100.5293',
  'https://maps.apple.com/?span=0.01,0.01&ll=13.7262,100.5293&q=Home',
])('reads %s', text => {
  expect(formatCoordinates(parseCoordinates(text))).toBe('13.7262, 100.5293');
});

it.each(['', 'Silom 9', '13.7262', 'https://maps.app.goo.gl/Ab12Cd34'])(
  'finds no coordinates in "%s"',
  text => {
    expect(parseCoordinates(text)).toBeNull();
  },
);

it('formats whole degrees so that they can be read again', () => {
  expect(parseCoordinates(formatCoordinates({ lat: 14, lng: 100 }))).toEqual({ lat: 14, lng: 100 });
});
