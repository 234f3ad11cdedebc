import { ask } from '@/stores/dialog';

export async function saveAnyway(title: string, message: string): Promise<boolean> {
  const choices = [{ answer: 'save', label: 'Save anyway' }];
  return (await ask({ title, message, choices, cancelLabel: 'Go back' })) !== null;
}

/** Another phone's change can arrive while an editor is open. */
export function confirmReplacing(kind: 'workout' | 'run'): Promise<boolean> {
  return saveAnyway('Changed since you began editing', `Saving replaces the newer version of this ${kind}.`);
}
