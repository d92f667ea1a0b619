import { useState } from 'react';
import { CONSTRAINTS } from '../../api/constraints';
import { countCodePoints } from '../../domain/text';
import { useSavedCompanyChange } from './useSavedCompanies';

export const MAX_NOTE_LENGTH = CONSTRAINTS.SavedCompanyInput.note.maxLength;

export type NoteEditor = ReturnType<typeof useNoteEditor>;

/** The draft of a private note. Saving it also saves the company, and a failure keeps the draft. */
export function useNoteEditor(companyId: string, note: string) {
  const [draft, setDraft] = useState<string>();
  const change = useSavedCompanyChange();

  function closeEditor(): void {
    setDraft(undefined);
    change.reset();
  }

  function saveDraft(): void {
    change.mutate({ companyId, isSaved: true, note: draft?.trim() }, { onSuccess: closeEditor });
  }

  return {
    note,
    /** Undefined while the editor is closed. */
    draft,
    hasChanges: draft !== undefined && (change.isPending || draft.trim() !== note),
    isTooLong: countCodePoints(draft ?? '') > MAX_NOTE_LENGTH,
    isSaving: change.isPending,
    error: change.error,
    setDraft,
    openEditor: () => setDraft(note),
    closeEditor,
    saveDraft,
  };
}
