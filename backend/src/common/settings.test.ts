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
    metrics: undefined,
    publicUrl: 'https://example.com',
  });
});

test('metrics stay on loopback when the API listens on every interface', () => {
  const { metrics } = read({ HOST: '0.0.0.0', METRICS_PORT: '9464' });
  expect(metrics).toEqual({ host: '127.0.0.1', port: 9464 });
});

test.each(Object.keys(required))('%s is required', (name) => {
  expect(() => read({ [name]: '' })).toThrow(`${name} is required.`);
});

test.each([
  ['DATABASE_URL', 'mysql://localhost'],
  ['SMTP_URL', 'localhost:25'],
  ['MAIL_FROM', 'Dayfarer'],
  ['PUBLIC_URL', 'example.com'],
  ['PUBLIC_URL', 'https://example.com/app'],
  ['PORT', '70000'],
  ['HOST', 'not a host'],
  ['METRICS_PORT', '0'],
  ['RUN_JOBS', 'perhaps'],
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

test('files go to a folder or to an S3 store with explicit keys, never to both', () => {
  const s3 = { S3_ENDPOINT: 'http://localhost:8333/', S3_BUCKET: 'trips', S3_ACCESS_KEY_ID: 'id' };
  const withKeys = { ...s3, S3_SECRET_ACCESS_KEY: 'secret' };
  expect(read().files).toEqual({ folder: '/srv/files' });
  expect(read({ ...withKeys, FILES_DIR: '' }).files).toMatchObject({
    endpoint: 'http://localhost:8333',
    bucket: 'trips',
  });
  expect(() => read({ FILES_DIR: '' })).toThrow('FILES_DIR is required.');
  expect(() => read({ ...s3, FILES_DIR: '' })).toThrow('S3_SECRET_ACCESS_KEY is required.');
  expect(() => read(withKeys)).toThrow('FILES_DIR must be left out');
});
