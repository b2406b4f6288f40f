import {launchImageLibrary} from 'react-native-image-picker';
import type {PhotoPicker} from './DeviceServices';

const MAX_EDGE_PIXELS = 2048;

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const {didCancel, errorCode, assets} = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_EDGE_PIXELS,
      maxHeight: MAX_EDGE_PIXELS,
      // With a quality below 1 the library encodes HEIC as JPEG.
      quality: 0.8,
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) {
      return {status: 'cancelled'};
    }
    const {uri, type, fileSize, width, height} = assets?.[0] ?? {};
    if (!uri || !fileSize || !width || !height) {
      return {status: errorCode === 'permission' ? 'denied' : 'failed'};
    }
    // For JPEG bytes, iOS reports `image/jpg` and Android the type before encoding.
    const mimeType = type === 'image/png' ? type : 'image/jpeg';
    return {
      status: 'picked',
      photo: {uri, mimeType, byteCount: fileSize, width, height},
    };
  },
};
