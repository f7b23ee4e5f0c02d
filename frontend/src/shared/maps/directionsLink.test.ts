import { directionsLink } from './directionsLink';

test('coordinates are handed over where known, and otherwise the text, as text', () => {
  expect(directionsLink('apple', { text: 'Null Island', lat: 0, lng: 0 })).toBe(
    'maps://?daddr=0,0'
  );
  expect(directionsLink('android', { text: 'B&B #2?' })).toBe('geo:0,0?q=B%26B%20%232%3F');
});
