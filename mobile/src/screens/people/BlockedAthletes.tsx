import type { ReactElement } from 'react';
import { PersonRow } from '@/components/people/PersonRow';
import { Button } from '@/components/ui/Button';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { setBlocked, useBlockedPages } from '@/hooks/people';
import { showFailure } from '@/stores/toast';

export function BlockedAthletes(): ReactElement {
  return (
    <Screen scroll={false} title="Blocked athletes">
      <PagedList
        pages={useBlockedPages()}
        renderItem={({ item }) => (
          <PersonRow
            person={item}
            trailing={
              <Button
                label="Unblock"
                aria-label={`Unblock @${item.handle}`}
                look="tinted"
                size="compact"
                onPress={() => void setBlocked(item.id, false).catch(showFailure)}
              />
            }
          />
        )}
        empty={
          <EmptyNotice
            icon="ban-outline"
            tone="neutral"
            title="No one is blocked"
            message="You can block an athlete from their profile or one of their posts."
          />
        }
      />
    </Screen>
  );
}
