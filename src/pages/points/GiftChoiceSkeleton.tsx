import { Card } from '../../components/Card';
import { SkeletonShape } from '../../components/Skeleton';

export function GiftChoiceSkeleton() {
  return (
    <>
      <SkeletonShape className="h-28 rounded-card" />
      {[0, 1].map((index) => (
        <Card key={index} className="gap-2.5">
          <SkeletonShape className="h-4 w-16 rounded-full" />
          <SkeletonShape className="h-[54px] rounded-control" />
          <SkeletonShape className="h-[54px] rounded-control" />
        </Card>
      ))}
    </>
  );
}
