import { idSchema } from '@dayfarer/core/records';
import { create as contentDisposition } from 'content-disposition';
import { z } from 'zod';
import { NO_CONTENT, type Routes } from '../../common/http';
import { readContent } from './download';
import { uploadContent } from './upload';

const CONTENT = '/trips/:tripId/attachments/:id/content';
const params = z.object({ tripId: idSchema, id: idSchema });

export const attachmentRoutes: Routes = (api, services) => {
  // Whatever type a body claims, it is left unread for the route to stream.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', (_request, _body, done) => done(null));

  api.put(
    CONTENT,
    { schema: { summary: "Upload an attachment's bytes", params, response: NO_CONTENT } },
    async ({ caller, params: ref, headers, raw }, reply) => {
      const declaredBytes = Number(headers['content-length'] ?? 0);
      await uploadContent(services, caller.id, ref, { body: raw, declaredBytes });
      return reply.code(204).send();
    }
  );

  api.get(
    CONTENT,
    { schema: { summary: "Download an attachment's bytes", params }, compress: false },
    async ({ caller, params: ref }, reply) => {
      const { name, mime, sizeBytes, stream } = await readContent(services, caller.id, ref);
      return reply
        .headers({
          'content-type': mime,
          'content-length': sizeBytes,
          'content-disposition': contentDisposition(name),
          'content-security-policy': "default-src 'none'; sandbox",
          'cache-control': 'private, no-store',
        })
        .send(stream);
    }
  );
};
