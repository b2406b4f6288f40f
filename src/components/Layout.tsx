import {StyleSheet, View, type FlexStyle, type ViewProps} from 'react-native';

type Props = ViewProps & {
  gap?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  fill?: boolean;
};

export function Column({
  gap = 0,
  align,
  justify,
  fill,
  style,
  ...viewProps
}: Props) {
  return (
    <View
      {...viewProps}
      style={[
        {gap, alignItems: align, justifyContent: justify},
        fill && styles.fill,
        style,
      ]}
    />
  );
}

export function Row({
  gap = 8,
  align = 'center',
  wrap,
  style,
  ...props
}: Props & {wrap?: boolean}) {
  return (
    <Column
      {...props}
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
});
