import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { CONSTRAINTS } from '../../api/constraints';
import { getFailureCode } from '../../api/errors';
import { invalidateByEvents } from '../../api/queryClient';
import type { Schemas } from '../../api/types';
import { showToast } from '../../components/Toast';
import { countCodePoints } from '../../domain/text';
import { useServices } from '../../services/services';
import { useCacheCandidate } from './useCandidates';

export const MAX_NOTE_LENGTH = CONSTRAINTS.CandidateNoteInput.note.maxLength;

interface Draft {
  text: string;
  /** The shared note from which the draft started. */
  baseNote: string;
}

/** Edits the shared note. A colleague's concurrent change is reported and never replaces the draft. */
export function useNoteDraft({ interviewId, note }: Schemas['Candidate']) {
  const { t } = useTranslation();
  const { api } = useServices();
  const queryClient = useQueryClient();
  const cacheCandidate = useCacheCandidate();
  const [draft, setDraft] = useState<Draft>();
  const text = draft?.text ?? note;
  const hasChanges = text.trim() !== note;
  const baseNote = hasChanges && draft ? draft.baseNote : note;

  const mutation = api.useMutation('put', '/candidates/{interviewId}/note', {
    onSuccess(candidate, { body }) {
      cacheCandidate(candidate);
      // Text that was typed during the request remains a draft.
      setDraft((current) =>
        current && current.text !== body.note
          ? { ...current, baseNote: candidate.note }
          : undefined,
      );
      showToast(t('candidates.note.saved'));
    },
    onError: () => void invalidateByEvents(queryClient, ['candidates.changed']),
  });

  function saveNote(): void {
    Keyboard.dismiss();
    mutation.mutate({
      params: { path: { interviewId } },
      body: { note: text, previousNote: note },
    });
  }

  const hasConflict = baseNote !== note;
  const isConflictExplained = hasConflict && getFailureCode(mutation.error) === 'conflict';
  return {
    text,
    hasChanges,
    hasConflict,
    isTooLong: countCodePoints(text) > MAX_NOTE_LENGTH,
    isSaving: mutation.isPending,
    error: isConflictExplained ? null : mutation.error,
    setText: (newText: string) => setDraft({ text: newText, baseNote }),
    saveNote,
  };
}
