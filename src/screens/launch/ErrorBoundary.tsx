import {Component, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import ErrorIllustration from '../../assets/illustrations/error.svg';
import {EmptyState} from '../../components/EmptyState';
import {ScrollContent} from '../../components/ScrollContent';
import type {Theme} from '../../theme/tokens';
import {useStyles} from '../../theme/useTheme';

function CrashScreen({onRestart}: {onRestart(): void}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollContent>
        <EmptyState
          illustration={ErrorIllustration}
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
          action={{label: t('common.restart'), onPress: onRestart}}
        />
      </ScrollContent>
    </SafeAreaView>
  );
}

type State = {hasError: boolean};

/** Restarting mounts `children` again, from the data that the phone has stored. */
export class ErrorBoundary extends Component<{children: ReactNode}, State> {
  state: State = {hasError: false};

  static getDerivedStateFromError(): State {
    return {hasError: true};
  }

  render() {
    if (this.state.hasError) {
      return <CrashScreen onRestart={() => this.setState({hasError: false})} />;
    }
    return this.props.children;
  }
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({screen: {flex: 1, backgroundColor: colors.background}});
