import type { FeedSegment } from '@athlete/core/api/posts';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SuspensionNotice } from '@/components/account/SuspensionNotice';
import { PostStream } from '@/components/feed/PostStream';
import { Avatar } from '@/components/people/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/hooks/account';
import { openSignIn } from '@/stores/gate';

const SEGMENTS = [
  { value: 'following', label: 'Following' },
  { value: 'explore', label: 'Explore' },
] as const;

export function FeedTab(): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const followsSomeone = (account?.followingCount ?? 0) > 0;
  const [segment, setSegment] = useState<FeedSegment>(followsSomeone ? 'following' : 'explore');
  // Signing out must not leave a guest on a Following that can only be empty.
  const [hadAccount, setHadAccount] = useState(account !== null);
  if (hadAccount !== (account !== null)) {
    setHadAccount(!hadAccount);
    if (hadAccount) setSegment('explore');
  }

  const explore = <Button label="Go to Explore" onPress={() => setSegment('explore')} />;
  const followNobody = (
    <EmptyNotice icon="people-outline" title="Follow athletes to fill your feed">
      {explore}
    </EmptyNotice>
  );
  const nothingYet = (
    <EmptyNotice icon="images-outline" title="No posts yet" message="Be the first to share a session.">
      {segment === 'following' && explore}
    </EmptyNotice>
  );
  const needsFollows = segment === 'following' && !followsSomeone;

  return (
    <Screen
      isTab
      scroll={false}
      title="Feed"
      actions={
        <>
          <IconButton icon="search" label="Search" onPress={() => navigation.navigate('Search')} />
          <AccountButton />
        </>
      }
      underHeader={
        <Segments look="tabs" label="Feed" options={SEGMENTS} value={segment} onChange={setSegment} />
      }
      banner={
        <>
          <OfflineBanner message="These are the last posts that loaded." />
          <SuspensionNotice />
        </>
      }
    >
      {segment === 'following' && !account ? (
        followNobody
      ) : (
        <PostStream
          key={segment}
          segment={segment}
          lead={needsFollows ? followNobody : undefined}
          empty={needsFollows ? followNobody : nothingYet}
        />
      )}
    </Screen>
  );
}

function AccountButton(): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const handle = account?.handle;
  if (!handle) return <Button label="Sign in" size="compact" look="tinted" onPress={() => openSignIn()} />;
  return (
    <Touchable
      aria-label="Your profile"
      style={styles.avatar}
      onPress={() => navigation.navigate('Profile', { handle })}
    >
      <Avatar person={account} size={36} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
