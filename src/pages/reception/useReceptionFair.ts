import { selectFair, useFairs } from '../../hooks/useFairs';
import { useServices } from '../../services/services';
import { useStoreValue } from '../../services/store';

/** The fair that this staff phone is set to. The staff tabs share it, and it outlasts a restart. */
export function useReceptionFair() {
  const { receptionFairId } = useServices().preferences;
  const fairs = (useFairs().data ?? []).filter(({ status }) => status !== 'cancelled');
  const fair = selectFair(fairs, useStoreValue(receptionFairId));
  return { fairs, fair, selectFairId: receptionFairId.setValue };
}
