import {StyleSheet, Text, type TextProps} from 'react-native';
import {typography, type ColorName} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';

type Props = TextProps & {
  variant?: keyof typeof typography;
  color?: ColorName;
  bold?: boolean;
  centered?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'text',
  bold,
  centered,
  style,
  ...textProps
}: Props) {
  const {colors} = useTheme();
  return (
    <Text
      lineBreakStrategyIOS="standard"
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        {color: colors[color]},
        bold && styles.bold,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Text in a row wraps instead of overflowing it.
  text: {flexShrink: 1},
  bold: {fontWeight: '600'},
  centered: {textAlign: 'center'},
});
