import type {Service} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {ServerConfirmSheet} from '../../components';
import {useServiceActions} from './useServiceActions';

interface DeleteServiceSheetProps {
  /** The sheet is visible while this is set. */
  service: Service | undefined;
  onClose: () => void;
  /** `message` says whether the service was deleted or only deactivated. */
  onDeleted: (message: string) => void;
}

export function DeleteServiceSheet({
  service,
  onClose,
  onDeleted,
}: DeleteServiceSheetProps) {
  const {t} = useTranslation();
  const {deleteService} = useServiceActions();

  async function handleConfirm() {
    const result = service && (await deleteService(service.id));
    return t(
      result?.deleted ? 'catalog.deleted' : 'catalog.deactivatedInstead',
    );
  }

  return (
    <ServerConfirmSheet
      visible={service !== undefined}
      tone="danger"
      icon="trash-can-outline"
      title={t('catalog.deleteTitle', {name: service?.name})}
      message={t('catalog.deleteMessage')}
      confirmLabel={t('catalog.delete')}
      onConfirm={handleConfirm}
      onSuccess={onDeleted}
      onClose={onClose}
    />
  );
}
