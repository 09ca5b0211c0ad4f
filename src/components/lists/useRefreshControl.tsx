import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useTheme} from '../../context/ThemeContext';

export function useRefreshControl(onRefresh?: () => unknown) {
  const {colors} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        colors={[colors.primaryText]}
        tintColor={colors.primaryText}
        progressBackgroundColor={colors.card}
      />
    )
  );
}
