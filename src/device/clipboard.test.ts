import NativeClipboard from '@react-native-clipboard/clipboard';
import {clipboard} from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

it('copies the text', () => {
  clipboard.copyText('恵比寿2-4-1');

  expect(NativeClipboard.setString).toHaveBeenCalledWith('恵比寿2-4-1');
});
