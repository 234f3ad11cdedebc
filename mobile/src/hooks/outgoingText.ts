import { newId } from '@/device/ids';
import { showFailure } from '@/stores/toast';
import { keepUnsentText, useTypedStore, type UnsentText } from '@/stores/typed';
import { useAccount } from './account';

interface OutgoingText {
  value: string;
  onChangeText: (text: string) => void;
  onSend: (text: string) => void;
}

/**
 * The state of the Composer under one post or conversation. It empties on Send, and the text comes back if
 * sending fails. Sent again, that text keeps its id, so a lost reply cannot double it.
 */
export function useOutgoingText(
  threadId: string,
  send: (id: string, text: string) => Promise<void>,
): OutgoingText {
  const key = `${useAccount()?.id}/${threadId}`;
  // Outside the screen, so that text outlasts going back, and a send that fails after that.
  const { typed = '', failed } = useTypedStore(({ texts }) => texts[key]) ?? {};
  const keep = (unsent: UnsentText | undefined): void => keepUnsentText(key, unsent);

  const onSend = (text: string): void => {
    const id = failed?.text === text ? failed.id : newId();
    keep(undefined);
    send(id, text).catch((error: unknown) => {
      const typedSince = useTypedStore.getState().texts[key]?.typed;
      keep({ typed: typedSince ? `${text}\n${typedSince}` : text, failed: { id, text } });
      showFailure(error);
    });
  };
  return { value: typed, onChangeText: (text) => keep({ typed: text, failed }), onSend };
}
