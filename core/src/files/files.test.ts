import { nameForType, plainFileName } from '.';

test.each([
  ['Scan.JPEG', 'image/jpeg', 'Scan.JPEG'],
  ['ticket', 'application/pdf', 'ticket.pdf'],
  ['Ticket 5.4.2027', 'application/pdf', 'Ticket 5.4.2027.pdf'],
  ['setup.exe', 'image/png', 'setup.exe.png'],
])('%s with MIME type %s is saved as %s', (fileName, mime, expected) => {
  expect(nameForType(fileName, mime)).toBe(expected);
});

test.each([
  ['乗車券 #2.pdf', '乗車券 #2.pdf'],
  ['../a\\b.pdf', '.._a_b.pdf'],
  ['a very long name.pdf', 'a very l.pdf'],
  ['1234567🌸.pdf', '1234567.pdf'],
  ['🌸.pdf', '🌸.pdf'],
  [' .pdf', 'File.pdf'],
])('%s sanitized to at most 12 characters is %s', (fileName, expected) => {
  expect(plainFileName(fileName, 12)).toBe(expected);
});
