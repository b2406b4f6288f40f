import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import type {SvgProps} from 'react-native-svg';
import {AppText} from './AppText';
import {Button} from './Button';
import {Column} from './Layout';

export type EmptyStateProps = {
  illustration: FC<SvgProps>;
  title: string;
  message: string;
  action?: {label: string; onPress(): void};
};

export function EmptyState({
  illustration: Illustration,
  title,
  message,
  action,
}: EmptyStateProps) {
  return (
    <Column align="center" justify="center" gap={8} style={styles.container}>
      <Illustration width={220} height={165} aria-hidden />
      <AppText centered role="heading" variant="heading">
        {title}
      </AppText>
      <AppText centered color="textMuted" style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="secondary" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, paddingHorizontal: 4, paddingBottom: 24},
  message: {marginBottom: 12},
});
