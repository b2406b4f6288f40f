import {act, render} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import '../i18n';
import {Sheet} from './Sheet';

async function dragSheet(translationY) {
  const onClose = jest.fn();
  render(<Sheet visible title="Language" onClose={onClose} />);
  await act(async () =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      {state: State.ACTIVE, translationY: 0},
      {state: State.END, translationY},
    ]),
  );
  return onClose;
}

it('closes when it is dragged down', async () => {
  expect(await dragSheet(200)).toHaveBeenCalled();
});

it('stays open after a short drag', async () => {
  expect(await dragSheet(20)).not.toHaveBeenCalled();
});
