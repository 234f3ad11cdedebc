import type { NewPlanNote, PlanNote } from '@athlete/core/api/coach';
import type { Page } from '@athlete/core/api/envelope';
import { bodyOf, http } from './client';

async function listFrom(cursor: string | undefined, signal: AbortSignal): Promise<PlanNote[]> {
  const { items, nextCursor } = await bodyOf(
    http.get<Page<PlanNote>>('/plan-notes', { params: { cursor }, signal }),
  );
  return nextCursor ? [...items, ...(await listFrom(nextCursor, signal))] : items;
}

export const planNotesApi = {
  listAll: (signal: AbortSignal): Promise<PlanNote[]> => listFrom(undefined, signal),
  save: (note: NewPlanNote): Promise<PlanNote> => bodyOf(http.post('/plan-notes', note)),
  delete: (id: string): Promise<void> => bodyOf(http.delete(`/plan-notes/${id}`)),
};
