import {Skeleton as ElementsSkeleton} from '@rneui/themed';
import {useTranslation} from 'react-i18next';
import {View, type DimensionValue} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useTheme} from '../../context/ThemeContext';
import {ListGroup} from '../lists/ListGroup';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

export function Skeleton({width = '100%', height = 14}: SkeletonProps) {
  const {tw} = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <ElementsSkeleton
      aria-hidden
      animation={isMotionReduced ? 'none' : 'pulse'}
      skeletonStyle={tw`bg-neutralSurface`}
      style={tw.style('rounded-input', {width, height})}
    />
  );
}

export function SkeletonList({rowCount = 5}: {rowCount?: number}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ListGroup>
        {Array.from({length: rowCount}, (_, index) => (
          <View key={index} style={tw`flex-row items-center gap-3 px-4 py-3`}>
            <Skeleton width={40} height={40} />
            <View style={tw`flex-1 gap-2`}>
              <Skeleton width="60%" />
              <Skeleton width="35%" height={10} />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}
