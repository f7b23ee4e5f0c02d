import { readSettings } from './settings';

const required = {
  DATABASE_URL: 'postgres://localhost/dayfarer',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'Dayfarer <hello@example.com>',
  SUPPORT_EMAIL: 'support@example.com',
  PUBLIC_URL: 'https://example.com/',
};
const read = (env = {}) => readSettings({ ...required, FILES_DIR: '/srv/files', ...env });

test('the defaults listen on loopback and trust no proxy', () => {
  expect(read()).toMatchObject({
    host: '127.0.0.1',
    trustProxy: false,
    publicUrl: 'https://example.com',
  });
});

test.each(Object.keys(required))('%s is required', (name) => {
  expect(() => read({ [name]: '' })).toThrow(`${name} is required.`);
});

test.each([
  ['DATABASE_URL', 'mysql://localhost'],
  ['SMTP_URL', 'localhost:25'],
  ['MAIL_FROM', 'Dayfarer'],
  ['PUBLIC_URL', 'example.com'],
  ['PORT', '70000'],
  ['HOST', 'not a host'],
  ['TRUST_PROXY', 'perhaps'],
  ['TRUST_PROXY', '1'],
  ['REQUESTS_PER_MINUTE', '0'],
  ['AI_BASE_URL', 'localhost:11434'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => read({ [name]: value })).toThrow(`${name} must be`);
});

test.each([
  ['true', true],
  ['False', false],
  ['loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
])('TRUST_PROXY=%s is read', (value, trustProxy) => {
  expect(read({ TRUST_PROXY: value })).toMatchObject({ trustProxy });
});

test('a language model needs both its address and its name', () => {
  expect(read({ AI_MODEL: 'small' }).languageModel).toBeUndefined();
  expect(() => read({ AI_BASE_URL: 'http://localhost:11434/v1' })).toThrow('AI_MODEL is required.');
});
