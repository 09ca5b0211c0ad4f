import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../controls/IconButton';
import {HeaderBar} from '../layout/HeaderBar';
import {BranchSwitcher} from './BranchSwitcher';
import {StatusBanners} from './StatusBanners';
import {SyncStatusButton} from './SyncStatusButton';

export function TopBar({content}: {content?: ReactNode}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <HeaderBar content={content}>
        <BranchSwitcher />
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
