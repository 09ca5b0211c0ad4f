import {Component, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useServices} from '../../store/hooks';
import {Banner} from './Banner';
import {ErrorState} from './ErrorState';

interface CatcherProps {
  Fallback: (props: {onRetry: () => void}) => ReactNode;
  onError: (error: Error) => void;
  children: ReactNode;
}

class ErrorCatcher extends Component<CatcherProps, {hasError: boolean}> {
  override state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  override componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  override render() {
    const {Fallback, children} = this.props;
    return this.state.hasError ? (
      <Fallback onRetry={() => this.setState({hasError: false})} />
    ) : (
      children
    );
  }
}

function FullScreenFallback({onRetry}: {onRetry: () => void}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  return (
    <View style={tw`flex-1 bg-background p-4`}>
      <ErrorState
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        onRetry={onRetry}
      />
    </View>
  );
}

function InlineFallback({onRetry}: {onRetry: () => void}) {
  const {t} = useTranslation();
  return (
    <Banner
      tone="danger"
      message={t('common.crash.inline')}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}

interface ErrorBoundaryProps {
  /** Shows a banner, so that the rest of the screen stays usable. */
  inline?: boolean;
  children: ReactNode;
}

export function ErrorBoundary({inline = false, children}: ErrorBoundaryProps) {
  const {logger} = useServices();
  return (
    <ErrorCatcher
      Fallback={inline ? InlineFallback : FullScreenFallback}
      onError={error => logger.error('render_failed', {error: String(error)})}>
      {children}
    </ErrorCatcher>
  );
}
