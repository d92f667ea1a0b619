import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Banner } from '../../components/Banner';

/** Says why the gifts of `exit` are pending, and renders nothing if they are not. */
export function PendingReason({ exit: { redemption } }: { exit: Schemas['StaffExit'] }) {
  const { t } = useTranslation();
  if (!redemption?.pendingReason) return null;
  const message = t(`exitScan.pendingReasons.${redemption.pendingReason}`, {
    brand: redemption.outOfStockBrandName,
  });
  return <Banner icon="warning" message={message} />;
}
