import { randomUUID } from 'node:crypto';
import { id } from '@/domain/fields';
import { refuse } from '@/domain/problem';
import { templateDetailsSchema, templateSchema } from '@/domain/training/template';
import { route } from '../http/route';
import { deleteTemplate, saveTemplate } from './queries';

const idIn = ({ templateId }: { templateId: string }): string =>
  id.safeParse(templateId).data ?? refuse('notFound');

export const templateRoutes = [
  route('POST /plan-templates', {
    summary: 'Create a template',
    access: 'coach',
    body: templateDetailsSchema.extend({ id: id.optional().describe('Give one to make a retry safe.') }),
    reply: templateSchema,
    handle: ({ services, caller, body }) =>
      services.transact((tx) =>
        saveTemplate(tx, { ...body, id: body.id ?? randomUUID(), coachId: caller.id }),
      ),
  }),

  route('PUT /plan-templates/:templateId', {
    summary: "Create a template under this id, or replace the caller's own",
    access: 'coach',
    body: templateDetailsSchema,
    reply: templateSchema,
    handle: ({ services, caller, params, body }) =>
      services.transact((tx) => saveTemplate(tx, { ...body, id: idIn(params), coachId: caller.id })),
  }),

  route('DELETE /plan-templates/:templateId', {
    summary: "Delete the caller's own template. Plans assigned from it stay as they are",
    access: 'coach',
    handle: ({ services, caller, params }) =>
      services.transact((tx) => deleteTemplate(tx, caller.id, idIn(params))),
  }),
];
