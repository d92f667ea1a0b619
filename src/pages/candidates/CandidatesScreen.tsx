import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useEarlyFairId } from '../../hooks/useEarlyFairId';
import { useToday } from '../../hooks/useServerTime';
import { ExhibitHeader } from '../boothCode/ExhibitHeader';
import { useCompanyExhibits } from '../boothCode/useCompanyExhibits';
import { CandidateList } from './CandidateList';
import { NoCandidates } from './NoCandidates';
import { useCandidates } from './useCandidates';

type Exhibit = Schemas['CompanyExhibit'];

/** `exhibits` are newest first. Of the latest date's exhibits, one with candidates is preferred. */
function selectExhibit(exhibits: Exhibit[], selectedFairId?: string): Exhibit | undefined {
  const latestDate = exhibits[0]?.fair.date;
  return (
    exhibits.find(({ fair }) => fair.id === selectedFairId) ??
    exhibits.find(({ fair, candidateCount }) => fair.date === latestDate && candidateCount > 0) ??
    exhibits[0]
  );
}

export function CandidatesScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const query = useCompanyExhibits();
  const [selectedFairId, setSelectedFairId] = useState<string>();
  const exhibits = (query.data ?? [])
    .filter(({ fair }) => fair.date <= today)
    .sort((first, second) => second.fair.date.localeCompare(first.fair.date));
  const exhibit = selectExhibit(exhibits, selectedFairId);
  useCandidates(useEarlyFairId(query), { search: '' });

  return (
    <Screen
      header={
        <ExhibitHeader
          title={t('common.tabs.candidates')}
          exhibits={exhibits}
          selectedExhibit={exhibit}
          onSelectFair={setSelectedFairId}
        />
      }
    >
      <QueryView query={query}>
        {() =>
          exhibit && exhibit.candidateCount > 0 ? (
            <CandidateList key={exhibit.fair.id} fairId={exhibit.fair.id} />
          ) : (
            <ScrollContent onRefresh={query.refetch}>
              <NoCandidates isFairToday={exhibit?.fair.date === today} />
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
