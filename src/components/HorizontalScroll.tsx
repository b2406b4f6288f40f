import type {Ref} from 'react';
import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {SCREEN_MARGIN} from '../theme/tokens';

/** A row that scrolls from edge to edge inside content that has the screen margin. */
export function HorizontalScroll(
  props: ScrollViewProps & {ref?: Ref<ScrollView>},
) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const SHADOW_SPACE = 8;

const styles = StyleSheet.create({
  scroll: {
    flexGrow: 0,
    marginHorizontal: -SCREEN_MARGIN,
    marginVertical: -SHADOW_SPACE,
  },
  content: {
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SHADOW_SPACE,
  },
});
