import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectIsSharedPhone} from '../../store/cashiers/selectors';
import {useAppSelector} from '../../store/hooks';
import {selectIsOwner} from '../../store/session/selectors';
import {IconButton} from '../controls/IconButton';
import {HeaderBar} from '../layout/HeaderBar';
import {BranchSwitcher} from './BranchSwitcher';
import {CashierSwitcher} from './CashierSwitcher';
import {StatusBanners} from './StatusBanners';
import {SyncStatusButton} from './SyncStatusButton';

export function TopBar({content}: {content?: ReactNode}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOwner = useAppSelector(selectIsOwner);
  const isSharedPhone = useAppSelector(selectIsSharedPhone);
  return (
    <>
      <HeaderBar content={content}>
        {isSharedPhone && !isOwner ? <CashierSwitcher /> : <BranchSwitcher />}
        <IconButton
          icon="qrcode-scan"
          label={t('navigation.scan')}
          onPress={() => navigation.navigate('Scanner')}
        />
        <SyncStatusButton />
      </HeaderBar>
      <StatusBanners />
    </>
  );
}
