import { useEarlyFairId } from '../../hooks/useEarlyFairId';
import { selectFair, useFairs } from '../../hooks/useFairs';
import { useServices } from '../../services/services';
import { useStoreValue } from '../../services/store';

/** The fair that this staff phone is set to. The staff tabs share it, and it outlasts a restart. */
export function useReceptionFair() {
  const { receptionFairId } = useServices().preferences;
  const selectedFairId = useStoreValue(receptionFairId);
  const fairsQuery = useFairs();
  const fairs = (fairsQuery.data ?? []).filter(({ status }) => status !== 'cancelled');
  return {
    fairs,
    fair: selectFair(fairs, selectedFairId),
    earlyFairId: useEarlyFairId(fairsQuery, selectedFairId),
    selectFairId: receptionFairId.setValue,
  };
}
