import {PROGRESS_STATUSES} from '@kilau/domain';
import {View} from 'react-native';
import {Row, Skeleton, SkeletonList} from '../../components';
import {useTheme} from '../../context';

export function DashboardSkeleton() {
  const {tw} = useTheme();
  return (
    <>
      <Skeleton height={164} />
      <Row>
        {PROGRESS_STATUSES.map(status => (
          <View key={status} style={tw`flex-1`}>
            <Skeleton height={114} />
          </View>
        ))}
      </Row>
      <SkeletonList rowCount={3} />
    </>
  );
}
