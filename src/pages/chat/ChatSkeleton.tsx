import { SkeletonShape } from '../../components/Skeleton';

export function ChatSkeleton() {
  return (
    <>
      <SkeletonShape className="h-16 w-3/4 rounded-[20px]" />
      <SkeletonShape className="h-11 w-3/5 self-end rounded-[20px]" />
      <SkeletonShape className="h-11 w-1/2 rounded-[20px]" />
      <SkeletonShape className="h-16 w-2/3 self-end rounded-[20px]" />
    </>
  );
}
