import { parseDeepLinkUrl } from './deepLink.helper';

it.each([
  ['sorrel://photo', 'photo'],
  ['sorrel://barcode/', 'barcode'],
  ['sorrel://weight?kg=70', 'weight'],
  ['sorrel://weight/70', null],
  ['sorrel://unknown', null],
  ['other://photo', null],
])('parses %s as %s', (url, expectedLink) => {
  expect(parseDeepLinkUrl(url)).toBe(expectedLink);
});
