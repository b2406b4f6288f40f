import {launchImageLibrary} from 'react-native-image-picker';
import {photoPicker} from './photoPicker';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

it.each([
  ['image/png', 'image/png'],
  ['image/jpg', 'image/jpeg'],
  ['image/heic', 'image/jpeg'],
])(
  'returns a photo reported as %s with the type %s',
  async (type, mimeType) => {
    const image = {uri: 'file:///tmp/a', width: 40, height: 30};
    launchImageLibrary.mockResolvedValue({
      assets: [{...image, type, fileSize: 900}],
    });

    expect(await photoPicker.pickPhoto()).toEqual({
      status: 'picked',
      photo: {...image, mimeType, byteCount: 900},
    });
  },
);

it.each([
  ['cancelled', {didCancel: true}],
  ['denied', {errorCode: 'permission'}],
  ['failed', {errorCode: 'others'}],
  ['failed', {assets: [{uri: 'file:///tmp/a', width: 0, height: 0}]}],
])('returns %s for the response %j', async (status, response) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await photoPicker.pickPhoto()).toEqual({status});
});
