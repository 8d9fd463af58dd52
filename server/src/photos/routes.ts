import multipart from '@fastify/multipart';
import { idField, photoSchema } from '@vehicle-cases/domain';
import { z } from 'zod';
import { formReader } from '../platform/file-form';
import { callerOf, confirmAccess } from '../platform/guard';
import { dropIfAbandoned } from '../platform/queues';
import { idParams, type Routes } from '../platform/routes';
import { downloadPhoto } from './download';
import { PHOTO_FORM_RULES, photoFormSchema } from './form';
import { explainStoreFailure, type PhotoStore } from './store';
import { uploadPhoto } from './upload';

const image = { schema: z.custom<Buffer>().meta({ type: 'string', format: 'binary' }) };

export const photoRoutes: Routes<{ photoStore: PhotoStore }> = async (app, services) => {
  await app.register(multipart);

  app.post(
    '/cases/:id/photos',
    {
      config: { access: 'report', queue: 'uploads' },
      schema: {
        summary:
          'Add a photo to your own report, or a work photo to any case. A repeated client_id gives the same photo.',
        consumes: ['multipart/form-data'],
        params: idParams,
        body: photoFormSchema,
        response: { 200: photoSchema, 201: photoSchema },
      },
      preValidation: formReader(PHOTO_FORM_RULES),
    },
    async (request, reply) => {
      const { client_id: clientId, kind, file } = request.body;
      const upload = {
        caller: callerOf(request),
        caseId: request.params.id,
        clientId,
        kind,
        file: await file.read(),
        dropIfAbandoned: () => dropIfAbandoned(request),
        confirmAccess: () => confirmAccess(request),
      };
      const { photo, isNew } = await uploadPhoto(services, upload).catch(explainStoreFailure);
      return reply.code(isNew ? 201 : 200).send(photo);
    },
  );

  app.get(
    '/cases/:id/photos/:photo_id',
    {
      config: { access: 'read_cases', queue: 'downloads' },
      schema: {
        summary: 'The image of a photo',
        params: idParams.extend({ photo_id: idField }),
        response: { 200: { content: { 'image/jpeg': image, 'image/png': image } } },
      },
    },
    async (request, reply) => {
      const found = await downloadPhoto(services, callerOf(request), request.params).catch(
        explainStoreFailure,
      );
      reply.type(found.mediaType);
      return found.bytes;
    },
  );
};
