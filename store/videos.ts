import { sum } from '@/domain/collections';
import { mediaKeyOf } from '@/domain/media';
import { problemIn, type Problem } from '@/domain/problem';
import type { Exercise, ExerciseLookup } from '@/domain/training/exercise';
import { observable } from '@/services/observable';
import { whileMoving } from '@/services/transfer';
import type { VideoFiles, VideoSource } from '@/services/video-files-types';

export type Filmed = Exercise & { videoUrl: string };
export const hasVideo = (exercise: Exercise | undefined): exercise is Filmed => Boolean(exercise?.videoUrl);
export const bytesOf = (exercises: readonly Filmed[]): number =>
  sum(exercises.map(({ videoBytes }) => videoBytes ?? 0));

// A copy is named after its exercise and its upload, so the names alone say which copies are out of date.
const nameOf = ({ id, videoUrl }: Filmed): string => `${id}_${mediaKeyOf(videoUrl)}`;
const exerciseIdOf = (name: string): string => name.slice(0, name.indexOf('_'));

export function copyStatus(copies: readonly string[], exercise: Filmed): 'saved' | 'replaced' | 'missing' {
  if (copies.includes(nameOf(exercise))) return 'saved';
  return copies.some((name) => exerciseIdOf(name) === exercise.id) ? 'replaced' : 'missing';
}

export interface VideosState {
  copies: readonly string[];
  /** Of the download in progress. */
  percent?: number;
  /** Why the last download stopped. */
  problem?: Problem;
}

/** Exercise videos on this device. A download belongs to the account, so it carries on when its screen closes. */
export interface Videos {
  get(): VideosState;
  subscribe(listener: () => void): () => void;
  /** The downloaded copy, or else a link to stream from. */
  open(exercise: Filmed): Promise<VideoSource>;
  /** Never rejects: a failure goes in the state. What finished before it is kept. */
  download(exercises: readonly Filmed[]): Promise<void>;
  cancel(): void;
  remove(exerciseIds: readonly string[]): Promise<void>;
  /** Drops the copies of videos that have been taken down. */
  tidy(exercises: ExerciseLookup): Promise<void>;
  close(options: { wipe: boolean }): Promise<void>;
}

export async function openVideos(
  files: VideoFiles,
  linkTo: (videoUrl: string) => Promise<string>,
): Promise<Videos> {
  // Videos can always be streamed, so storage that cannot be read must not keep the app from opening.
  const readCopies = (): Promise<string[]> => files.list().catch(() => []);
  const { get, set, subscribe } = observable<VideosState>({ copies: await readCopies() });
  let running: { controller: AbortController; done: Promise<void> } | undefined;

  const change = (changes: Partial<VideosState>): void => set({ ...get(), ...changes });

  async function removeWhere(unwanted: (name: string) => boolean): Promise<void> {
    const names = (await readCopies()).filter(unwanted);
    if (names.length > 0) await files.remove(names);
    change({ copies: await readCopies() });
  }

  async function fetchAll(wanted: readonly Filmed[], signal: AbortSignal): Promise<void> {
    for (const [index, exercise] of wanted.entries()) {
      const [name, bytes, before] = [nameOf(exercise), bytesOf([exercise]), bytesOf(wanted.slice(0, index))];
      const onProgress = (fraction: number): void =>
        change({ percent: (100 * (before + fraction * bytes)) / bytesOf(wanted) });
      const url = await linkTo(exercise.videoUrl);
      await whileMoving({ signal, onProgress }, (transfer) => files.download({ name, url, bytes }, transfer));
      await removeWhere((other) => other !== name && exerciseIdOf(other) === exercise.id);
    }
  }

  function download(exercises: readonly Filmed[]): Promise<void> {
    if (running) return running.done;
    const controller = new AbortController();
    change({ percent: 0, problem: undefined });
    const wanted = exercises.filter((exercise) => copyStatus(get().copies, exercise) !== 'saved');
    const done = fetchAll(wanted, controller.signal)
      .catch((error: unknown) =>
        change({ problem: controller.signal.aborted ? undefined : problemIn(error) }),
      )
      .finally(() => {
        running = undefined;
        change({ percent: undefined });
      });
    running = { controller, done };
    return done;
  }

  return {
    get,
    subscribe,
    open: async (exercise) =>
      (await files.open(nameOf(exercise)).catch(() => undefined)) ?? { uri: await linkTo(exercise.videoUrl) },
    download,
    cancel: () => running?.controller.abort(),
    remove(exerciseIds) {
      change({ problem: undefined });
      return removeWhere((name) => exerciseIds.includes(exerciseIdOf(name)));
    },
    tidy: (exercises) => removeWhere((name) => !hasVideo(exercises.get(exerciseIdOf(name)))),
    async close({ wipe }) {
      running?.controller.abort();
      await running?.done;
      if (wipe) await removeWhere(() => true);
    },
  };
}
