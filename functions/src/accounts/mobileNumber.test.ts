import { readMobileNumber } from './mobileNumber';

test.each([
  ['(512) 555-0142', 'US', '+15125550142'],
  ['512.555.0142', 'US', '+15125550142'],
  ['1 512 555 0142', 'US', '+15125550142'],
  ['\u202A+1 512‑555‑0142\u202C', 'ES', '+15125550142'],
  ['５１２５５５０１４２', 'US', '+15125550142'],
  ['612 34 56 78', 'ES', '+34612345678'],
  ['0034 612 34 56 78', 'US', '+34612345678'],
  ['07400 123456', 'GB', '+447400123456'],
  ['+44 (0)7400 123456', 'US', '+447400123456'],
  ['+44 7400 123456', 'AQ', '+447400123456'],
])('%j typed in %s is %s', (typed, country, number) => {
  expect(readMobileNumber(typed, country).number).toBe(number);
});

test.each([
  ['555-0142', 'US'],
  ['call me', 'US'],
  ['1 900 555 0142', 'US'],
  ['020 7946 0018', 'GB'],
  ['512 555 0142 ext. 4', 'US'],
])('%j typed in %s is no mobile number', (typed, country) => {
  expect(readMobileNumber(typed, country)).toBeUndefined();
});
