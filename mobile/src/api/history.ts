import type { Page } from '@athlete/core/api/envelope';
import type { ImportRecord, ImportReport } from '@athlete/core/api/history';
import type { MassUnit } from '@athlete/core/units';
import type { PickedDocument } from '@/device/documents';
import { deviceTimeZone } from '@/device/locale';
import { bodyOf, http } from './client';

/** A ten-year archive on a slow line. */
const IMPORT_TIMEOUT_MS = 60 * 60_000;
const UNDO_TIMEOUT_MS = 120_000;

export interface ImportRequest {
  document: PickedDocument;
  dryRun: boolean;
  weightUnit?: MassUnit;
}

export const historyApi = {
  send(
    { document, dryRun, weightUnit }: ImportRequest,
    onSent: (share: number) => void,
  ): Promise<ImportReport> {
    const form = new FormData();
    form.append('timeZone', deviceTimeZone());
    form.append('dryRun', String(dryRun));
    if (weightUnit) form.append('weightUnit', weightUnit);
    form.append('file', document.formPart);
    return bodyOf(
      http.post<ImportReport>('/imports', form, {
        // Without it, axios on Android labels the body as a URL-encoded form.
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: IMPORT_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => onSent(progress),
      }),
    );
  },

  list: (): Promise<Page<ImportRecord>> => bodyOf(http.get<Page<ImportRecord>>('/imports')),

  undo: (id: string): Promise<void> =>
    bodyOf(http.delete<void>(`/imports/${id}`, { timeout: UNDO_TIMEOUT_MS })),
};
