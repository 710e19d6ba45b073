import { PHOTO_SIDES } from '@hopward/common/photos';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

export const photos = {
  /** The photos that the user picks, each with its `uri` and `fileSize`. */
  async pick(limit) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    });
    return assets?.slice(0, limit) ?? [];
  },

  /** A picked photo as a part for FormData: a JPEG, since the server reads no HEIC, and no larger than it keeps. */
  async toFormPart({ uri, width, height }) {
    const context = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > PHOTO_SIDES.large)
      context.resize({ [width > height ? 'width' : 'height']: PHOTO_SIDES.large });
    const image = await context.renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
    context.release();
    image.release();
    return { uri: saved.uri, name: 'photo.jpg', type: 'image/jpeg' };
  },
};
