import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { PHOTO_SIDE } from '@/domain/media';
import { refuse } from '@/domain/problem';
import { mayUseCamera } from './camera-access';

export type PhotoSource = 'camera' | 'library';

async function pickAndShrink(source: PhotoSource): Promise<{ uri: string } | undefined> {
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const picked = (await launch({ mediaTypes: 'images' })).assets?.[0];
  if (!picked) return undefined;
  const { uri, width, height } = picked;
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_SIDE)
    context.resize(width > height ? { width: PHOTO_SIDE } : { height: PHOTO_SIDE });
  return (await context.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
}

/** Gives a temporary JPEG, or undefined if she cancels. The system's library picker needs no permission. */
export async function pickPhoto(source: PhotoSource): Promise<{ uri: string } | 'denied' | undefined> {
  if (source === 'camera' && !(await mayUseCamera())) return 'denied';
  return pickAndShrink(source).catch(() => refuse('notAPhoto'));
}
