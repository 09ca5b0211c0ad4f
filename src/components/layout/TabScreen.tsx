import type {ReactNode} from 'react';
import {TopBar} from '../topBar/TopBar';
import {ScreenLayout, type ScreenLayoutProps} from './ScreenLayout';

interface TabScreenProps extends Omit<ScreenLayoutProps, 'header'> {
  /** The top bar's second row. */
  headerContent?: ReactNode;
}

/** A tab's screen, under the top bar and its status banners. */
export function TabScreen({headerContent, ...layoutProps}: TabScreenProps) {
  return (
    <ScreenLayout
      {...layoutProps}
      header={<TopBar content={headerContent} />}
    />
  );
}
