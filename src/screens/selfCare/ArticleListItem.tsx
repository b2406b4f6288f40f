import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Column, Row} from '../../components/Layout';
import {radius, type Theme} from '../../theme/tokens';
import {useStyles} from '../../theme/useTheme';

type Props = {
  /** Omit it for a bullet. */
  stepNumber?: number;
  children: ReactNode;
};

export function ArticleListItem({stepNumber, children}: Props) {
  const styles = useStyles(createStyles);
  return (
    <Row gap={12} align="flex-start">
      {stepNumber === undefined ? (
        <AppText aria-hidden color="linkText">
          •
        </AppText>
      ) : (
        <View style={styles.badge}>
          <AppText bold centered variant="secondary" color="onPrimary">
            {stepNumber}
          </AppText>
        </View>
      )}
      <Column fill gap={8}>
        {children}
      </Column>
    </Row>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    badge: {
      minWidth: 26,
      padding: 3,
      borderRadius: radius.pill,
      backgroundColor: colors.primary,
    },
  });
