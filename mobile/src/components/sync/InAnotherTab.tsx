import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { Screen } from '@/components/ui/Screen';
import { tabs } from '@/device/tabs';

async function takeOverIfFree(): Promise<void> {
  if (await tabs.isStoreFree()) tabs.takeOverStore();
}

function takeOverWhenFree(): () => void {
  void takeOverIfFree();
  return focusManager.subscribe((isBack) => isBack && void takeOverIfFree());
}

/** Stands in for a screen that needs the device's store, while another browser tab holds it. */
export function InAnotherTab({ title, isTab }: { title: string; isTab: boolean }): ReactElement {
  // Not while it lies under another screen, which the reload would interrupt.
  useFocusEffect(takeOverWhenFree);

  return (
    <Screen title={title} isTab={isTab}>
      <EmptyNotice
        icon="browsers-outline"
        title="In use in another tab"
        message="Training, drafts and settings work in one tab at a time. A workout in progress comes with you, and a run waits for Resume."
      >
        <Button label="Use here" onPress={() => tabs.takeOverStore()} />
      </EmptyNotice>
    </Screen>
  );
}
