import { AwsClient } from 'aws4fetch';

const S3_ENDPOINT = process.env.S3_ENDPOINT;
const S3_BUCKET = process.env.S3_BUCKET;
const S3_ACCESS_KEY_ID = process.env.S3_ACCESS_KEY_ID;
const S3_SECRET_ACCESS_KEY = process.env.S3_SECRET_ACCESS_KEY;
const S3_REGION = process.env.S3_REGION || 'us-east-1';

export const S3_SETTINGS = {
  endpoint: S3_ENDPOINT!,
  bucket: S3_BUCKET!,
  region: S3_REGION,
  accessKeyId: S3_ACCESS_KEY_ID!,
  secretAccessKey: S3_SECRET_ACCESS_KEY!,
};

/** Turns a production server from its folder to the S3 store. */
export const S3_ENV = {
  FILES_DIR: '',
  S3_ENDPOINT,
  S3_BUCKET,
  S3_REGION,
  S3_ACCESS_KEY_ID,
  S3_SECRET_ACCESS_KEY,
};

async function makeBucket() {
  if (!S3_ENDPOINT) throw new Error('This test needs S3_ENDPOINT.');
  const client = new AwsClient({ ...S3_SETTINGS, service: 's3' });
  const { ok, status } = await client.fetch(`${S3_ENDPOINT}/${S3_BUCKET}`, { method: 'PUT' });
  if (!ok && status !== 409) throw new Error(`Making the bucket got ${status}.`);
}

/** Skipped without `S3_ENDPOINT`, except in CI, where the tests then fail. */
export function describeWithS3(name: string, tests: () => void) {
  if (!S3_ENDPOINT && process.env.CI !== 'true') {
    process.stderr.write(`Skipped without S3_ENDPOINT: ${name}\n`);
    return describe.skip(name, tests);
  }
  describe(name, () => {
    beforeAll(makeBucket);
    tests();
  });
}
