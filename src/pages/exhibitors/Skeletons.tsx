import { View } from 'react-native';
import { Card, Divider } from '../../components/Card';
import { SkeletonShape } from '../../components/Skeleton';

function NameSkeleton({ tileClassName }: { tileClassName: string }) {
  return (
    <View className="flex-row items-center gap-3">
      <SkeletonShape className={tileClassName} />
      <View className="flex-1 gap-2">
        <SkeletonShape className="h-4 w-3/5 rounded-full" />
        <SkeletonShape className="h-3 w-2/5 rounded-full" />
      </View>
    </View>
  );
}

export function ExhibitorListSkeleton() {
  return (
    <>
      <View className="h-[52px] rounded-control bg-surface" />
      <View className="flex-row gap-2">
        <View className="h-9 w-20 rounded-chip bg-surface" />
        <View className="h-9 flex-1 rounded-chip bg-surface" />
        <View className="h-9 w-24 rounded-chip bg-surface" />
      </View>
      {Array.from({ length: 4 }, (_value, index) => (
        <Card key={index} className="gap-3">
          <NameSkeleton tileClassName="h-12 w-12 rounded-chip" />
          <View className="flex-row gap-1.5">
            <SkeletonShape className="h-6 w-28 rounded-icon" />
            <SkeletonShape className="h-6 w-24 rounded-icon" />
          </View>
          <Divider />
          <SkeletonShape className="h-3 w-1/2 rounded-full" />
        </Card>
      ))}
    </>
  );
}

export function CompanySkeleton() {
  return (
    <>
      <NameSkeleton tileClassName="h-16 w-16 rounded-card" />
      <SkeletonShape className="mt-1 h-3.5 rounded-full" />
      <SkeletonShape className="mb-1 h-3.5 w-4/5 rounded-full" />
      <Card className="gap-3">
        <NameSkeleton tileClassName="h-10 w-10 rounded-icon" />
        <View className="flex-row gap-2">
          <SkeletonShape className="h-16 flex-1 rounded-control" />
          <SkeletonShape className="h-16 flex-1 rounded-control" />
          <SkeletonShape className="h-16 flex-1 rounded-control" />
        </View>
      </Card>
      {Array.from({ length: 2 }, (_value, index) => (
        <Card key={index} className="gap-3">
          <SkeletonShape className="h-4 w-1/2 rounded-full" />
          <SkeletonShape className="h-3 w-3/4 rounded-full" />
          <SkeletonShape className="h-4 w-2/5 rounded-full" />
          <SkeletonShape className="h-3 rounded-full" />
        </Card>
      ))}
    </>
  );
}
