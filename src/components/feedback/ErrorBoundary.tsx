import {Component, createContext, useContext, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {Banner} from './Banner';
import {ErrorState} from './ErrorState';

/** Receives every render error that a boundary catches. */
export const RenderErrorHandlerContext = createContext<
  ((error: Error) => void) | undefined
>(undefined);

interface BoundaryProps {
  Fallback: (props: {onRetry: () => void}) => ReactNode;
  onError?: (error: Error) => void;
  children: ReactNode;
}

class Boundary extends Component<BoundaryProps, {hasError: boolean}> {
  override state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  override componentDidCatch(error: Error) {
    this.props.onError?.(error);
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

export function ErrorBoundary({children}: {children: ReactNode}) {
  const onError = useContext(RenderErrorHandlerContext);
  return (
    <Boundary Fallback={FullScreenFallback} onError={onError}>
      {children}
    </Boundary>
  );
}

/** Replaces only its children on an error, so the rest of the screen stays usable. */
export function InlineErrorBoundary({children}: {children: ReactNode}) {
  const onError = useContext(RenderErrorHandlerContext);
  return (
    <Boundary Fallback={InlineFallback} onError={onError}>
      {children}
    </Boundary>
  );
}
