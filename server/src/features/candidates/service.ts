import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { createPage, formatTimeCursor } from '../../http/pagination.ts';
import { dispatchUpdates } from '../../realtime/dispatch.ts';
import { toSearchKey } from '../../text/normalize.ts';
import {
  countCandidatesByStatus,
  findCandidate,
  selectCandidates,
  updateCandidateNote,
  updateCandidateStatus,
  type CandidateKey,
} from './queries.ts';
import type {
  Candidate,
  CandidateNoteInput,
  CandidatePage,
  CandidateQuery,
  CandidateStatus,
  StatusCounts,
} from './schemas.ts';

const PAGE_SIZE = 50;

/** The status counts follow `search` and ignore `status`, so that each filter shows its size. */
export async function listCandidates(
  { pool }: Dependencies,
  companyId: string,
  fairId: string,
  { search = '', status, cursor }: CandidateQuery,
): Promise<CandidatePage> {
  const filter = { companyId, fairId, searchKeys: search.split(/\s+/).map(toSearchKey) };
  const rows = await selectCandidates(pool, filter, { status, cursor, limit: PAGE_SIZE + 1 });
  const page = createPage(rows, PAGE_SIZE, ({ createdAt, interviewId }) =>
    formatTimeCursor(createdAt, interviewId),
  );

  const statusCounts: StatusCounts = { new: 0, shortlisted: 0, contacted: 0, declined: 0 };
  for (const row of await countCandidatesByStatus(pool, filter)) {
    statusCounts[row.status] = row.count;
  }
  return { ...page, statusCounts };
}

export async function getCandidate({ pool }: Dependencies, key: CandidateKey): Promise<Candidate> {
  const candidate = await findCandidate(pool, key);
  if (!candidate) throw new ApiError('not_found', `Candidate ${key.interviewId} does not exist`);
  return candidate;
}

function dispatchChange(dependencies: Dependencies, companyId: string, fairId: string) {
  return dispatchUpdates(dependencies, {
    events: [
      { audiences: [`company:${companyId}`], event: { type: 'candidates.changed', fairId } },
    ],
  });
}

export async function setCandidateStatus(
  dependencies: Dependencies,
  key: CandidateKey,
  status: CandidateStatus,
): Promise<Candidate> {
  await updateCandidateStatus(dependencies.pool, key, status);
  const candidate = await getCandidate(dependencies, key);
  await dispatchChange(dependencies, key.companyId, candidate.fair.id);
  return candidate;
}

/** Refuses to overwrite a colleague's note that the recruiter has not seen. A retry succeeds. */
export async function setCandidateNote(
  dependencies: Dependencies,
  key: CandidateKey,
  input: CandidateNoteInput,
): Promise<Candidate> {
  await updateCandidateNote(dependencies.pool, key, input);
  const candidate = await getCandidate(dependencies, key);
  if (candidate.note !== input.note) {
    throw new ApiError('conflict', 'The stored note differs from previousNote');
  }
  await dispatchChange(dependencies, key.companyId, candidate.fair.id);
  return candidate;
}
