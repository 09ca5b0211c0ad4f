import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Text, Touchable} from '../components';
import {useTheme} from '../context';
import type {TabParamList} from './types';

const TABS = {
  Home: {labelKey: 'navigation.tabs.home', icon: 'home-variant'},
  Orders: {labelKey: 'navigation.tabs.orders', icon: 'receipt-text'},
  Customers: {labelKey: 'navigation.tabs.customers', icon: 'account-group'},
  More: {labelKey: 'navigation.tabs.more', icon: 'view-grid'},
} as const;

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();

  function renderTab(name: keyof TabParamList) {
    const {labelKey, icon} = TABS[name];
    const isSelected = state.routes[state.index]?.name === name;
    const color = isSelected ? 'primaryText' : 'secondaryText';
    return (
      <Touchable
        role="tab"
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={tw`min-h-14 flex-1 items-center justify-center gap-0.5`}>
        <Icon
          name={isSelected ? icon : `${icon}-outline`}
          size={24}
          color={color}
        />
        <Text
          variant="small"
          weight="semibold"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={tw`text-[11px]`}>
          {t(labelKey)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View
      style={tw.style('border-t border-border bg-card', {
        paddingBottom: insets.bottom,
      })}>
      <View
        role="tablist"
        style={tw`w-full max-w-readable flex-row items-center self-center py-0.5`}>
        {renderTab('Home')}
        {renderTab('Orders')}
        <Touchable
          aria-label={t('navigation.tabs.newOrder')}
          onPress={() => navigation.navigate('NewOrder')}
          style={tw`h-12 w-13 items-center justify-center rounded-card bg-primary`}>
          <Icon name="plus" size={26} color="onFill" />
        </Touchable>
        {renderTab('Customers')}
        {renderTab('More')}
      </View>
    </View>
  );
}
