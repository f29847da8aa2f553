import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { PhotoSource, PickResult } from './app-services';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

/**
 * Returns a temporary URI. A PNG stays a PNG, because JPEG makes transparent pixels black. Any other
 * format becomes JPEG, because the server does not read HEIC.
 */
async function encodeImage({
  uri,
  width,
  height,
  mimeType,
}: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync(
    mimeType === 'image/png'
      ? { format: SaveFormat.PNG }
      : { format: SaveFormat.JPEG, compress: JPEG_QUALITY },
  );
  context.release();
  image.release();
  return result.uri;
}

/** Encodes sequentially, because each decoded image takes tens of megabytes. */
async function encodeImages(assets: ImagePicker.ImagePickerAsset[]): Promise<string[]> {
  const uris: string[] = [];
  for (const asset of assets) {
    uris.push(await encodeImage(asset));
  }
  return uris;
}

/** The system's library picker needs no permission. */
export async function pickPhotos(source: PhotoSource, maxCount: number): Promise<PickResult> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { status: 'denied' };
  }
  const { assets } =
    source === 'camera'
      ? await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
      : await ImagePicker.launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
        });
  if (!assets?.length) {
    return { status: 'cancelled' };
  }
  return encodeImages(assets).then(
    (uris) => ({ status: 'picked', uris }),
    () => ({ status: 'unreadable' }),
  );
}

export async function recoverPhotos(): Promise<string[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? encodeImages(result.assets ?? []) : [];
}
