import { View } from 'react-native';
import { Card } from '../../components/Card';
import { SkeletonRows, SkeletonShape } from '../../components/Skeleton';

function TileSkeleton() {
  return (
    <Card className="flex-1 gap-2.5">
      <SkeletonShape className="h-10 w-10 rounded-icon" />
      <SkeletonShape className="h-5 w-3/5 rounded-full" />
      <SkeletonShape className="h-3 w-4/5 rounded-full" />
    </Card>
  );
}

export function HomeSkeleton() {
  return (
    <>
      <Card className="gap-3">
        <SkeletonShape className="h-6 w-2/5 rounded-full" />
        <SkeletonShape className="h-9 w-3/5 rounded-icon" />
        <SkeletonShape className="h-3 w-1/2 rounded-full" />
        <SkeletonShape className="h-3 w-1/3 rounded-full" />
        <SkeletonShape className="mt-5 h-[50px] rounded-control" />
      </Card>
      <View className="flex-row gap-3">
        <TileSkeleton />
        <TileSkeleton />
      </View>
      <SkeletonRows count={2} />
    </>
  );
}
