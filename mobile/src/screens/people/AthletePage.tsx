import type { Profile } from '@athlete/core/api/people';
import type { ReactElement } from 'react';
import { PostGrid } from '@/components/people/PostGrid';
import { IconButton } from '@/components/ui/IconButton';
import { Loaded } from '@/components/ui/Loaded';
import { OverflowMenu } from '@/components/ui/OverflowMenu';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/account';
import { useAttempt } from '@/hooks/gate';
import { useAthleteProfile } from '@/hooks/people';
import { sharePage } from '@/hooks/sharing';
import type { ScreenProps } from '@/routes';

export function AthletePage({ route, navigation }: ScreenProps<'Profile'>): ReactElement {
  const query = useAthleteProfile(route.params.handle);
  const profile = query.isError ? undefined : query.data;
  // Settings must be within reach when the profile cannot be fetched.
  const isOwn = useAccount()?.handle?.toLowerCase() === (profile ?? route.params).handle.toLowerCase();
  return (
    <Screen
      scroll={false}
      title={`@${profile?.handle ?? route.params.handle}`}
      actions={
        <>
          {profile && <ProfileActions profile={profile} />}
          {isOwn && (
            <IconButton
              icon="settings-outline"
              label="Settings"
              onPress={() => navigation.navigate('Settings')}
            />
          )}
        </>
      }
    >
      <Loaded query={query} whenMissing="This profile isn’t available">
        {(loaded) => <PostGrid profile={loaded} />}
      </Loaded>
    </Screen>
  );
}

function ProfileActions({ profile: { id, handle } }: { profile: Profile }): ReactElement {
  const attempt = useAttempt();
  const isOwn = useAccount()?.id === id;
  return (
    <>
      <IconButton
        icon="share-social-outline"
        label="Share profile"
        ink="secondary"
        onPress={() => sharePage(`/u/${handle}`)}
      />
      {!isOwn && (
        <OverflowMenu
          label="Profile options"
          items={[
            {
              label: 'Report',
              icon: 'flag-outline',
              onPress: () => attempt({ action: 'report', target: { targetType: 'user', targetId: id } }),
            },
            {
              label: 'Block',
              icon: 'ban-outline',
              danger: true,
              onPress: () => attempt({ action: 'block', person: { id, handle } }),
            },
          ]}
        />
      )}
    </>
  );
}
