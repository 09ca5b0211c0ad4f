import type {ReactNode} from 'react';
import {Provider as StoreProvider} from 'react-redux';
import type {Adapters} from '../adapters/Adapters';
import {ErrorBoundary} from '../components/feedback/ErrorBoundary';
import {ToastProvider} from '../components/feedback/Toast';
import {SheetStackProvider} from '../components/sheets/SheetStack';
import type {AppStore} from '../store/createAppStore';
import {AdaptersContext} from './AdaptersContext';
import {PreferencesProvider} from './PreferencesProvider';

interface AppProvidersProps {
  adapters: Adapters;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({adapters, store, children}: AppProvidersProps) {
  return (
    <AdaptersContext value={adapters}>
      <StoreProvider store={store}>
        <PreferencesProvider>
          <ErrorBoundary>
            <ToastProvider>
              <SheetStackProvider>{children}</SheetStackProvider>
            </ToastProvider>
          </ErrorBoundary>
        </PreferencesProvider>
      </StoreProvider>
    </AdaptersContext>
  );
}
