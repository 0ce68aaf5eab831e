import { launchImageLibrary } from 'react-native-image-picker';
import { PHOTO_SIDE, type PickPhoto } from './types';

export const pickPhoto: PickPhoto = async () => {
  const { assets, errorCode, errorMessage } = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: PHOTO_SIDE,
    maxHeight: PHOTO_SIDE,
    // Below 1, both systems encode even a small photo anew: HEIC becomes JPEG, and its GPS place is dropped.
    quality: 0.8,
    assetRepresentationMode: 'compatible',
  });
  if (errorCode) {
    throw new Error(errorMessage ?? errorCode);
  }
  const uri = assets?.[0]?.uri;
  return uri ? { uri } : null;
};
