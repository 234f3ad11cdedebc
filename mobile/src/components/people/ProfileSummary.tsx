import type { Profile } from '@athlete/core/api/people';
import { formatNumber } from '@athlete/core/text';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Fill, Row } from '@/components/ui/Row';
import { StatTile, TileRow } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account';
import { useAttempt } from '@/hooks/gate';
import { setFollowing } from '@/hooks/people';
import { space } from '@/theme';
import { Avatar } from './Avatar';

export function ProfileSummary({ profile }: { profile: Profile }): ReactElement {
  const isOwn = useAccount()?.id === profile.id;
  return (
    <View style={styles.summary}>
      <Row gap="lg">
        <Avatar person={profile} size={84} />
        <Fill style={styles.names}>
          <Text variant="title">{profile.displayName}</Text>
          <Row wrap>
            {profile.sport ? <Chip label={profile.sport} /> : null}
            {profile.isSample && <Chip label="Sample athlete" tone="neutral" />}
          </Row>
        </Fill>
      </Row>
      <TileRow>
        <StatTile label="Posts" value={formatNumber(profile.postCount)} />
        <StatTile label="Followers" value={formatNumber(profile.followerCount)} />
        <StatTile label="Following" value={formatNumber(profile.followingCount)} />
      </TileRow>
      <Row wrap>{isOwn ? <OwnActions /> : <VisitorActions profile={profile} />}</Row>
    </View>
  );
}

function OwnActions(): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="Edit profile"
      icon="create-outline"
      tone="neutral"
      style={styles.action}
      onPress={() => navigation.navigate('EditProfile')}
    />
  );
}

function VisitorActions({ profile: { id, handle, followedByMe } }: { profile: Profile }): ReactElement {
  const attempt = useAttempt();
  const person = { id, handle };
  return (
    <>
      <Button
        label={followedByMe ? 'Unfollow' : 'Follow'}
        tone={followedByMe ? 'neutral' : 'accent'}
        style={styles.action}
        onPress={() =>
          void (followedByMe ? setFollowing(person, false) : attempt({ action: 'follow', person }))
        }
      />
      <Button
        label="Message"
        tone="neutral"
        style={styles.action}
        onPress={() => void attempt({ action: 'message', person })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { padding: space.lg, gap: space.lg },
  names: { gap: space.xs },
  action: { flexGrow: 1, minWidth: '45%' },
});
