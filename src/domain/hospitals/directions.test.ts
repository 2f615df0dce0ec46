import { buildDirectionsUrl } from './directions';

test.each([
  ['ios', 'https://maps.apple.com/?daddr=44.05,-123.1&dirflg=d'],
  [
    'android',
    'https://www.google.com/maps/dir/?api=1&destination=44.05,-123.1&travelmode=driving',
  ],
])('on %s the URL is %s', (platform, expected) => {
  expect(buildDirectionsUrl({ lat: 44.05, lng: -123.1 }, platform)).toBe(
    expected,
  );
});
