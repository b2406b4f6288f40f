import type {PhotoPicker} from '../../src/device/DeviceServices';

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/jpeg,image/png';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const file = await chooseFile();
    if (!file) {
      return {status: 'cancelled'};
    }
    // A phone's picker also returns files that are not JPEG or PNG, and the server refuses them.
    const {width, height} = await createImageBitmap(file).catch(() => ({
      width: 1,
      height: 1,
    }));
    const uri = URL.createObjectURL(file);
    return {
      status: 'picked',
      photo: {uri, mimeType: file.type, byteCount: file.size, width, height},
    };
  },
};
