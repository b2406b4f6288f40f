import {Component, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import ErrorIllustration from '../../assets/illustrations/error.svg';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';

function CrashScreen({onRestart}: {onRestart(): void}) {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          illustration={ErrorIllustration}
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
          action={{label: t('common.restart'), onPress: onRestart}}
        />
      </ScrollContent>
    </Screen>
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
