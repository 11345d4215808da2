import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The files in `videos/` are three seconds of ffmpeg's test card, in the shape that each name says. */
export const videoPath = (name = 'plain.mp4') => join(__dirname, 'videos', name);
export const videoFile = (name) => readFileSync(videoPath(name));

/** Gives `{ status, body }`, whatever the status. */
export async function upload(server, person, bytes = videoFile(), name = 'clip.mp4', field = 'file') {
  const form = new FormData();
  form.append(field, new Blob([bytes]), name);
  const headers = { Authorization: `Bearer ${person.accessToken}` };
  const response = await fetch(`${server.url}/media`, { method: 'POST', headers, body: form });
  return { status: response.status, body: await response.json() };
}

/** Uploads a video and attaches it. Gives the exercise. */
export async function film(server, person, exerciseId, bytes) {
  const { key } = (await upload(server, person, bytes)).body;
  return person.put(`/exercises/${exerciseId}/video`, { key });
}

export const NEW_EXERCISE = {
  title: 'Doorway row',
  kind: 'bodyweight',
  pattern: 'horizontalPull',
  muscleGroup: 'upperBack',
  level: 'beginner',
};
