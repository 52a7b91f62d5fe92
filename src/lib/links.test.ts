import { getMapUrl, getPhoneUrl } from './links';

test.each([
  ['+1 202-555-0143', 'tel:+12025550143'],
  ['020 7946 0958', 'tel:02079460958'],
  ['988', 'tel:988'],
])('getPhoneUrl(%j) returns %j', (phone, expected) => {
  expect(getPhoneUrl(phone)).toBe(expected);
});

describe('getMapUrl', () => {
  test.each([
    ['ios', 'https://maps.apple.com/?q=12%20Elm%20St'],
    ['android', 'geo:0,0?q=12%20Elm%20St'],
  ])('uses the map app of %s', (platform, expected) => {
    expect(getMapUrl('12 Elm St', platform)).toBe(expected);
  });

  test('joins the lines of an address with commas', () => {
    const url = new URL(getMapUrl('12 Elm St,\r\n\r\n Suite 4\nSalem ', 'ios'));
    expect(url.searchParams.get('q')).toBe('12 Elm St, Suite 4, Salem');
  });

  test('encodes characters that are URL syntax', () => {
    expect(getMapUrl('A&B #4 (rear)', 'android')).toBe('geo:0,0?q=A%26B%20%234%20%28rear%29');
  });
});
