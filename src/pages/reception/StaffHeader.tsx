import { FairSwitcher } from '../../components/FairSwitcher';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useFormat } from '../../i18n/useFormat';
import { useReceptionFair } from './useReceptionFair';

/** The header of a staff tab, with the switcher of the fair that the tabs share. */
export function StaffHeader({ title }: { title: string }) {
  const { formatFairLabel } = useFormat();
  const { fair, fairs, selectFairId } = useReceptionFair();
  const switcher = fair && (
    <FairSwitcher
      fairs={fairs}
      selectedFairId={fair.id}
      label={formatFairLabel(fair)}
      onSelect={selectFairId}
    />
  );
  return <ScreenHeader leading="account" title={title} subtitle={switcher} />;
}
