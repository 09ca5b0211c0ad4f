import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../controls/Button';
import {ConnectionBanner} from '../feedback/ConnectionBanner';
import {ErrorBanner} from '../feedback/ErrorBanner';
import {Screen} from '../layout/Screen';
import type {ServerForm} from './useServerForm';

interface ServerFormScreenProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  serverForm: ServerForm;
  saveLabel?: string;
  isSaveDisabled?: boolean;
  children: ReactNode;
}

export function ServerFormScreen({
  serverForm: {handleSave, errorMessage, discardSheet},
  saveLabel,
  isSaveDisabled,
  children,
  ...screenProps
}: ServerFormScreenProps) {
  const {t} = useTranslation();
  return (
    <Screen
      {...screenProps}
      banner={<ConnectionBanner />}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button
            title={saveLabel ?? t('common.save')}
            disabled={isSaveDisabled}
            onPress={handleSave}
          />
        </>
      }>
      {children}
      {discardSheet}
    </Screen>
  );
}
