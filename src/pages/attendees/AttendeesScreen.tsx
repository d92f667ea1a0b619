import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useDebounce } from '../../hooks/useDebounce';
import { NoFairScreen } from '../reception/NoFairScreen';
import { StaffHeader } from '../reception/StaffHeader';
import { useReceptionFair } from '../reception/useReceptionFair';
import { AttendeeFilterChips } from './AttendeeFilterChips';
import { AttendeeList } from './AttendeeList';
import { useAttendeeCounts } from './useAttendeeCounts';
import { useAttendeeSearch } from './useAttendeeSearch';

export function AttendeesScreen() {
  const { t } = useTranslation();
  const { fair, earlyFairId } = useReceptionFair();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<Schemas['AttendeeFilter']>('all');
  const term = useDebounce(searchText.trim());
  useAttendeeCounts(earlyFairId);
  useAttendeeSearch(earlyFairId, { term, filter });

  function clearCriteria(): void {
    setSearchText('');
    setFilter('all');
  }

  if (!fair) return <NoFairScreen title={t('attendees.title')} />;
  return (
    <Screen header={<StaffHeader title={t('attendees.title')} />}>
      <View className="gap-2 px-5 pb-2">
        <SearchField
          placeholder={t('attendees.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <AttendeeFilterChips selectedFilter={filter} onSelect={setFilter} />
      </View>
      <AttendeeList
        key={fair.id}
        fairId={fair.id}
        criteria={{ term, filter }}
        onClearCriteria={clearCriteria}
      />
    </Screen>
  );
}
