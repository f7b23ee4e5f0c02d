import { LIMITS } from '@dayfarer/core/limits';
import { create as contentDisposition } from 'content-disposition';
import type { Routes } from '../../common/http';
import { MINUTE_MS } from '../../common/time';
import { spendQuota, type Quota } from '../quotas';
import { accountEntries } from './entries';
import { zipOf } from './zip';

const EXPORTS: Quota = {
  name: 'account-export',
  max: LIMITS.accountExportsPerHour,
  windowMs: 60 * MINUTE_MS,
  message: 'You have exported your data many times in the last hour.',
};

export const accountExportRoutes: Routes = (api, services) => {
  api.get(
    '/me/export',
    {
      schema: { summary: 'The whole account, files included, as a zip archive' },
      compress: false,
      exposeHeadRoute: false,
    },
    async ({ caller }, reply) => {
      const now = services.clock();
      await services.transaction((tx) => spendQuota(tx, EXPORTS, caller.id, now));
      return reply
        .headers({
          'content-type': 'application/zip',
          'content-disposition': contentDisposition('Dayfarer.zip'),
          'cache-control': 'private, no-store',
        })
        .send(zipOf(accountEntries(services, caller.id), now));
    }
  );
};
