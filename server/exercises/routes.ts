import { z } from 'zod';
import { id } from '@/domain/fields';
import { refuse } from '@/domain/problem';
import { exerciseDetailsSchema, exerciseSchema } from '@/domain/training/exercise';
import { isBuiltIn, mayRetire } from '@/domain/training/exercise-editing';
import { route } from '../http/route';
import { addExercise, changeExercise, checkDetails, setVideo } from './library';

export const exerciseRoutes = [
  route('POST /exercises', {
    summary: "Add an exercise to everyone's library",
    access: 'staff',
    body: exerciseDetailsSchema,
    reply: exerciseSchema,
    handle: ({ services, caller, body }) => services.transact((tx) => addExercise(tx, caller.id, body)),
  }),

  route('PUT /exercises/:exerciseId', {
    summary: 'Edit an exercise that is not built in: a coach her own, an admin any',
    access: 'staff',
    body: exerciseDetailsSchema,
    reply: exerciseSchema,
    handle: ({ services, caller, params, body }) =>
      services.transact((tx) =>
        changeExercise(tx, params.exerciseId, async (saved) => {
          if (isBuiltIn(saved)) refuse('readOnly');
          return mayRetire(caller, saved) ? checkDetails(tx, body, saved) : refuse('forbidden');
        }),
      ),
  }),

  route('PUT /exercises/:exerciseId/retired', {
    summary: 'Retire or restore an exercise: a coach her own, an admin any',
    access: 'staff',
    body: z.object({ retired: z.boolean() }),
    reply: exerciseSchema,
    handle: ({ services, caller, params, body }) =>
      services.transact((tx) =>
        changeExercise(tx, params.exerciseId, async (saved) =>
          mayRetire(caller, saved) ? body : refuse('forbidden'),
        ),
      ),
  }),

  route('PUT /exercises/:exerciseId/video', {
    summary: "Make one of the caller's uploads the video of any exercise. A null key removes its video",
    access: 'staff',
    body: z.object({ key: id.nullable() }),
    reply: exerciseSchema,
    handle: ({ services, caller, params, body: { key } }) =>
      services.transact((tx) =>
        setVideo(tx, params.exerciseId, key === null ? null : { key, uploadedBy: caller.id }),
      ),
  }),
];
