import type { Input } from 'mediabunny';
import { MAX_VIDEO_MINUTES } from '@/domain/media';
import { ProblemError, refuse } from '@/domain/problem';
import { blankMetadata, isCutShort } from './mp4-boxes';

// H.264's Baseline, Main and High profiles. The others are 10-bit or 4:2:2 and up, which most phones cannot decode.
const PLAYABLE_PICTURE = /^avc[13]\.(42|4d|64)/i;
const PLAYABLE_SOUND: (string | null)[] = ['aac', 'mp3'];

export interface Inspected {
  contentType: string;
  durationSec: number | null;
}

async function checkTracks(input: Input, isMp4: boolean): Promise<void> {
  const picture = await input.getPrimaryVideoTrack();
  const sound = await input.getPrimaryAudioTrack();
  if (!picture) refuse(sound ? 'videoHasNoPicture' : 'videoDamaged', 'file');
  if ((await picture.getCodec()) === 'hevc') refuse('videoIsHevc', 'file');
  const plays =
    isMp4 &&
    PLAYABLE_PICTURE.test((await picture.getCodecParameterString()) ?? '') &&
    (!sound || PLAYABLE_SOUND.includes(await sound.getCodec()));
  if (!plays) refuse('videoFormat', 'file');
}

/** Refuses a file unless every phone and browser can play it, and strips its metadata. Nothing is decoded. */
export async function inspectVideo(path: string, maxMinutes = MAX_VIDEO_MINUTES): Promise<Inspected> {
  // Loaded on first use, since it would add to every start.
  const bunny = await import('mediabunny');
  bunny.Logging.level = bunny.LogLevel.Silent;
  // Not its whole list: a streaming playlist names other files, which it would go and read.
  const { MP4, QTFF, WEBM, MATROSKA, MPEG_TS, MP3, WAVE, OGG } = bunny;
  const formats = [MP4, QTFF, WEBM, MATROSKA, MPEG_TS, MP3, WAVE, OGG];
  const input = new bunny.Input({ source: new bunny.FilePathSource(path), formats });
  try {
    const format = await input.getFormat();
    const isMp4 = format === MP4 || format === QTFF;
    if (isMp4 && (await isCutShort(path))) refuse('videoDamaged', 'file');
    await checkTracks(input, isMp4);
    const seconds = await input.computeDuration();
    if (!(seconds > 0)) refuse('videoDamaged', 'file');
    if (seconds > maxMinutes * 60) refuse('videoTooLong', 'file', { max: maxMinutes });
    await blankMetadata(path);
    // A MOV is the same inside, and more browsers accept it under this type than under its own.
    return { contentType: 'video/mp4', durationSec: Math.max(1, Math.round(seconds)) };
  } catch (error) {
    if (error instanceof ProblemError) throw error;
    return refuse(error instanceof bunny.UnsupportedInputFormatError ? 'notAVideo' : 'videoDamaged', 'file');
  } finally {
    input.dispose();
  }
}
