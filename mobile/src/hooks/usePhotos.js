import { MAX_PHOTO_BYTES } from '@hopward/common/photos';
import { useTranslation } from 'react-i18next';
import { api } from '../api';
import { toast } from '../components/ui/Toasts';
import { useDevice } from './useDevice';

export function usePhotos() {
  const { t } = useTranslation();
  const { photos } = useDevice();

  async function pick(limit) {
    const picked = await photos.pick(limit);
    const allowed = picked.filter((photo) => !(photo.fileSize > MAX_PHOTO_BYTES));
    if (allowed.length < picked.length) toast(t('kit.photoTooLarge'), 'danger');
    return allowed;
  }

  /** Gives the uploaded photo's URL. */
  async function upload(photo, { path = '/media', onProgress } = {}) {
    const form = new FormData();
    form.append('file', await photos.toFormPart(photo));
    const { url } = await api.postForm(path, form, { onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0) });
    return url;
  }

  return { pick, upload };
}
