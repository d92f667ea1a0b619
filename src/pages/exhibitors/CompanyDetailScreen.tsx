import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../components/DiscardGuard';
import { EmptyState } from '../../components/EmptyState';
import { Footer } from '../../components/Footer';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppNavigation, type ScreenProps } from '../../hooks/useAppNavigation';
import { WantToHearMoreButton } from '../chat/WantToHearMoreButton';
import { CompanyIntroduction } from './CompanyIntroduction';
import { shortenCompanyName } from './companyName';
import { JobPostings } from './JobPostings';
import { LocalRootsCard } from './LocalRootsCard';
import { NoteActions, NoteCard } from './PrivateNote';
import { SaveButton } from './SaveButton';
import { CompanySkeleton } from './Skeletons';
import { useCompanyDetail } from './useCompanyDetail';
import { useNoteEditor } from './useNoteEditor';
import { useSavedNotes } from './useSavedCompanies';

// The scroll offset at which the company's name has left the screen.
const NAME_HIDDEN_OFFSET = 48;

function UnavailableState() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScrollContent>
      <EmptyState
        icon="buildings"
        tone="neutral"
        title={t('exhibitors.detail.unavailableTitle')}
        message={t('exhibitors.detail.unavailableMessage')}
        action={{
          label: t('exhibitors.detail.goBack'),
          variant: 'secondary',
          onPress: navigation.goBack,
        }}
      />
    </ScrollContent>
  );
}

export function CompanyDetailScreen({ route }: ScreenProps<'CompanyDetail'>) {
  const { companyId, fairId } = route.params;
  const detail = useCompanyDetail(companyId, fairId);
  const note = useSavedNotes().get(companyId);
  const noteEditor = useNoteEditor(companyId, note ?? '');
  const [isNameHidden, setIsNameHidden] = useState(false);
  const title =
    isNameHidden && detail.data ? shortenCompanyName(detail.data.company.name) : undefined;
  const saveButton = detail.data && <SaveButton company={detail.data.company} note={note} />;

  return (
    <Screen header={<ScreenHeader leading="back" title={title} isCompact trailing={saveButton} />}>
      {detail.isUnavailable ? (
        <UnavailableState />
      ) : (
        <QueryView query={detail} skeleton={<CompanySkeleton />}>
          {({ company, jobPostings }) => (
            <>
              <ScrollContent
                onRefresh={detail.refetch}
                onScroll={(offsetY) => setIsNameHidden(offsetY > NAME_HIDDEN_OFFSET)}
              >
                <CompanyIntroduction company={company} exhibit={detail.exhibit} />
                <LocalRootsCard company={company} jobPostings={jobPostings} />
                <NoteCard editor={noteEditor} />
                <JobPostings postings={jobPostings} />
              </ScrollContent>
              <Footer>
                {noteEditor.draft === undefined ? (
                  <WantToHearMoreButton companyId={companyId} />
                ) : (
                  <NoteActions editor={noteEditor} />
                )}
              </Footer>
            </>
          )}
        </QueryView>
      )}
      <DiscardGuard hasUnsavedInput={noteEditor.hasChanges} />
    </Screen>
  );
}
