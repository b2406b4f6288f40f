import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

/** iOS has no trait for a tab, so VoiceOver would not say that it can be pressed. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a button role and pressed feedback. */
export function Touchable({style, ...pressableProps}: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({pressed}) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.65}});
