import { useRef, useState } from 'react';
import { newId } from '@/device/ids';
import { showFailure } from '@/stores/toast';

interface OutgoingText {
  value: string;
  onChangeText: (text: string) => void;
  onSend: (text: string) => void;
}

/**
 * The state of a Composer. It empties on Send, and the text comes back if sending fails.
 * Sent again, that text keeps its id, so a lost reply cannot double it.
 */
export function useOutgoingText(send: (id: string, text: string) => Promise<void>): OutgoingText {
  const [value, setValue] = useState('');
  const failed = useRef<{ id: string; text: string }>(undefined);

  const onSend = (text: string): void => {
    const id = failed.current?.text === text ? failed.current.id : newId();
    failed.current = undefined;
    setValue('');
    send(id, text).catch((error: unknown) => {
      failed.current = { id, text };
      setValue((typedSince) => (typedSince === '' ? text : `${text}\n${typedSince}`));
      showFailure(error);
    });
  };
  return { value, onChangeText: setValue, onSend };
}
