import {Card, Skeleton, SkeletonList} from '../../components';

export function ReportSkeleton() {
  return (
    <>
      <Card>
        <Skeleton width="35%" />
        <Skeleton width="65%" height={32} />
        <Skeleton height={150} />
      </Card>
      <SkeletonList rowCount={4} />
    </>
  );
}
