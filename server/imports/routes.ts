import { z } from 'zod';
import { id } from '@/domain/fields';
import { fileImportSchema, fileReportSchema } from '@/domain/imports/files';
import { importReplySchema, importRequestSchema } from '@/domain/imports/request';
import { ProblemError, refuse } from '@/domain/problem';
import { noteSync } from '../devices/links';
import { listOf } from '../http/paging';
import { route } from '../http/route';
import { importFile } from './import-file';
import { importOne } from './import-one';
import { mergeExercise } from './own-exercises';
import { receiveImport } from './receive';
import { undoImport } from './undo';

const IMPORTS_LISTED = 50;

export const importRoutes = [
  route('POST /imports', {
    summary: 'Import one workout, measurement, meal, step count or habit count',
    access: 'memberOrDevice',
    body: importRequestSchema,
    reply: importReplySchema,
    async handle({ services: { transact }, caller, body }) {
      const provider = caller.device ?? body.provider;
      try {
        if (provider !== body.provider) refuse('wrongProvider', 'provider', { found: provider });
        return await transact(async (tx) => {
          const status = await importOne(tx, caller.id, body);
          await noteSync(tx, caller.id, provider);
          return { status };
        });
      } catch (error) {
        if (error instanceof ProblemError)
          await transact((tx) => noteSync(tx, caller.id, provider, error.problem));
        throw error;
      }
    },
  }),

  route('POST /imports/files', {
    summary:
      'Import an export from another app: multipart `file`, and optionally `unit`, `dateOrder` and `preview`',
    access: 'member',
    reply: fileReportSchema,
    async handle({ services, caller, request, response, limit }) {
      await limit('upload', caller.id);
      const { bytes, options } = await receiveImport(request, response);
      return importFile(services, caller.id, bytes, options);
    },
  }),

  route('GET /me/file-imports', {
    summary: `Her latest ${IMPORTS_LISTED} file imports, newest first`,
    access: 'member',
    reply: listOf(fileImportSchema),
    handle: async ({ services, caller }) => ({
      items: await services.db
        .selectFrom('fileImport')
        .select(['id', 'format', 'importedAt', 'added', 'updated', 'progress'])
        .where('userId', '=', caller.id)
        .orderBy('importedAt', 'desc')
        .limit(IMPORTS_LISTED)
        .execute(),
    }),
  }),

  route('DELETE /me/file-imports/:importId', {
    summary: 'Undo a whole file import',
    access: 'member',
    handle: ({ services, caller, params }) => undoImport(services, caller.id, params.importId),
  }),

  route('POST /me/exercises/:ownExerciseId/merge', {
    summary: "Move every set of one of her own exercises to one of the library's",
    access: 'member',
    body: z.object({ exerciseId: id }),
    handle: ({ services, caller, params, body }) =>
      mergeExercise(services, caller.id, params.ownExerciseId, body.exerciseId),
  }),
];
