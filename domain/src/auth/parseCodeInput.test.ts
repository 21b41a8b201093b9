import { expect, it } from 'vitest';
import { parseCodeInput } from './parseCodeInput.ts';

it.each([
  ['appends a digit', '12', '123', '123'],
  ['deletes a digit', '123456', '12345', '12345'],
  ['removes spaces from a pasted code', '', ' 482 913\n', '482913'],
  [
    'finds the code in a pasted subject',
    '',
    '482913 is your Sorrel code',
    '482913',
  ],
  ['replaces typed digits with a pasted code', '48', '48482913', '482913'],
  [
    'replaces a complete code with a pasted one',
    '111111',
    '111111482913',
    '482913',
  ],
  ['restarts at a digit typed after a complete code', '111111', '1111114', '4'],
])('%s', (_title, previousCode, text, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});
