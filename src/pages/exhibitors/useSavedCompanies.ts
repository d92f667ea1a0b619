import { useMutation, useMutationState } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Schemas } from '../../api/types';
import { useServices } from '../../services/services';

type SavedCompany = Schemas['SavedCompany'];

/** The private note of each saved company, by company id. Null is a company without a note. */
export type SavedNotes = ReadonlyMap<string, string | null>;

interface SavedCompanyChange {
  companyId: string;
  isSaved: boolean;
  /** An absent note keeps the stored one. */
  note?: string;
}

const MUTATION_KEY = ['savedCompanyChange'];

function applyChange(items: SavedCompany[], change: SavedCompanyChange): SavedCompany[] {
  const { companyId, isSaved, note } = change;
  const otherItems = items.filter((item) => item.companyId !== companyId);
  const storedNote = items.find((item) => item.companyId === companyId)?.note;
  return isSaved ? [...otherItems, { companyId, note: (note ?? storedNote) || null }] : otherItems;
}

export function useSavedCompanies() {
  return useServices().api.useQuery('get', '/me/saved-companies', undefined, {
    meta: { invalidateOn: ['exhibits.changed'] },
  });
}

/** Pending changes are applied on top of the server's list, so a failed one reverts by itself. */
export function useSavedNotes(): SavedNotes {
  const { data } = useSavedCompanies();
  const pendingChanges = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: ({ state }) => state.variables as SavedCompanyChange,
  });

  return useMemo(() => {
    // Without the list no company shows as saved, so that no tap removes one with an unknown note.
    const items = data ? pendingChanges.reduce(applyChange, data.items) : [];
    return new Map(items.map(({ companyId, note }) => [companyId, note]));
  }, [data, pendingChanges]);
}

export function useSavedCompanyChange(onError?: (error: unknown) => void) {
  const { api, http, queryClient } = useServices();
  const { queryKey } = api.queryOptions('get', '/me/saved-companies');

  return useMutation({
    mutationKey: MUTATION_KEY,
    // Changes in one scope run in sequence, so quick taps reach the server in their order.
    scope: { id: 'savedCompanies' },
    async mutationFn({ companyId, isSaved, note }: SavedCompanyChange) {
      const params = { path: { companyId } };
      if (isSaved) await http.PUT('/me/saved-companies/{companyId}', { params, body: { note } });
      else await http.DELETE('/me/saved-companies/{companyId}', { params });
    },
    async onSuccess(_result, change) {
      await queryClient.cancelQueries({ queryKey });
      // A list made from `change` alone would show every other stored note as absent.
      queryClient.setQueryData<{ items: SavedCompany[] }>(
        queryKey,
        (list) => list && { items: applyChange(list.items, change) },
      );
    },
    onError,
    // A request that timed out may still have changed the list.
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
