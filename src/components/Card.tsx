import {Children, Fragment, type ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {radius, type Theme} from '../theme/tokens';
import {useStyles} from '../theme/useTheme';
import {Touchable} from './Touchable';

type Props = ViewProps & {padding?: number; gap?: number; onPress?(): void};

export function Card({
  padding = 16,
  gap = 12,
  onPress,
  style,
  ...viewProps
}: Props) {
  const styles = useStyles(createStyles);
  const cardStyle = [
    styles.card,
    {paddingHorizontal: padding, paddingVertical: padding, gap},
    style,
  ];
  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

export function Divider() {
  const styles = useStyles(createStyles);
  return <View style={styles.divider} />;
}

/** A card of rows with a divider between them. */
export function ListCard({children}: {children: ReactNode}) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.card, styles.list]}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const createStyles = ({colors, shadows}: Theme) =>
  StyleSheet.create({
    card: {
      borderRadius: radius.card,
      backgroundColor: colors.card,
      boxShadow: shadows.card,
    },
    list: {paddingHorizontal: 16, paddingVertical: 2},
    divider: {height: 1, backgroundColor: colors.border},
  });
