import { useEffect, useEffectEvent } from 'react';
import type { Schemas } from '../../api/types';
import { QrCodeSkeleton } from '../../components/QrCodeCard';
import { ErrorState } from '../../components/QueryView';
import { ScrollContent } from '../../components/ScrollContent';
import { Skeleton } from '../../components/Skeleton';
import { ExitNotices } from './ExitNotices';
import { useExitRequest } from './useExitRequest';

interface ZeroUnitRequestProps {
  fairId: string;
  state: Schemas['ExitState'];
  onSaved(): void;
}

/** With zero units there is nothing to choose, so a further exit is requested on mount. */
export function ZeroUnitRequest({ fairId, state, onSaved }: ZeroUnitRequestProps) {
  const { saveBrands, error } = useExitRequest(fairId, onSaved);
  const requestExit = useEffectEvent(() => saveBrands([]));
  useEffect(() => requestExit(), []);

  return (
    <ScrollContent>
      <ExitNotices state={state} />
      {error ? (
        <ErrorState error={error} onRetry={() => saveBrands([])} />
      ) : (
        <Skeleton>
          <QrCodeSkeleton />
        </Skeleton>
      )}
    </ScrollContent>
  );
}
