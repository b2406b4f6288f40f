import {useFocusEffect} from '@react-navigation/native';
import {
  useCallback,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import {View, type LayoutChangeEvent} from 'react-native';
import {Observable} from '../utils/Observable';
import {OfflineBanner} from './OfflineBanner';

class HeightStore extends Observable {
  private height = 0;

  getHeight = (): number => this.height;

  setHeight(height: number): void {
    this.height = height;
    this.notifyListeners();
  }
}

const focusedBar = new HeightStore();

/** Returns the height of the focused screen's `BottomBar`. */
export function useBottomBarHeight(): number {
  return useSyncExternalStore(focusedBar.addListener, focusedBar.getHeight);
}

/** The offline banner and the footer or tab bar, which toasts and focused fields stay above. */
export function BottomBar({children}: {children?: ReactNode}) {
  const [height, setHeight] = useState(0);
  useFocusEffect(useCallback(() => focusedBar.setHeight(height), [height]));

  function saveHeight(event: LayoutChangeEvent) {
    setHeight(event.nativeEvent.layout.height);
  }

  return (
    <View onLayout={saveHeight}>
      <OfflineBanner />
      {children}
    </View>
  );
}
