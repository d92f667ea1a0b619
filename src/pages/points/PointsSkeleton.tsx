import { View } from 'react-native';
import { Card } from '../../components/Card';
import { SkeletonRows, SkeletonShape } from '../../components/Skeleton';

export function PointsSkeleton() {
  return (
    <>
      <Card className="gap-4">
        <SkeletonShape className="h-3 w-16 rounded-full" />
        <SkeletonShape className="h-9 w-36 rounded-icon" />
        <SkeletonShape className="h-2 rounded-full" />
        <SkeletonShape className="mt-8 h-[50px] rounded-control" />
      </Card>
      <Card className="flex-row gap-3">
        {Array.from({ length: 5 }, (_value, index) => (
          <View key={index} className="flex-1">
            <SkeletonShape className="aspect-square rounded-full" />
          </View>
        ))}
      </Card>
      <SkeletonRows count={3} />
    </>
  );
}
