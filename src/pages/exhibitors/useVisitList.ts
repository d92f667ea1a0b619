import { useMemo } from 'react';
import { sortByBooth } from './boothOrder';
import { useExhibits } from './useExhibits';
import { useSavedNotes } from './useSavedCompanies';

export interface Visit {
  companyId: string;
  companyName: string;
  boothNo: string;
  note: string | null;
  isMet: boolean;
}

/** The saved exhibits of a fair in booth order. It is empty until the exhibit list has loaded. */
export function useVisitList(fairId: string | undefined): Visit[] {
  const { data: exhibits } = useExhibits(fairId);
  const savedNotes = useSavedNotes();

  return useMemo(() => {
    const savedExhibits = (exhibits ?? []).filter(({ company }) => savedNotes.has(company.id));
    return sortByBooth(savedExhibits).map(({ company, boothNo, isMet }) => ({
      companyId: company.id,
      companyName: company.name,
      boothNo,
      note: savedNotes.get(company.id) ?? null,
      isMet,
    }));
  }, [exhibits, savedNotes]);
}
