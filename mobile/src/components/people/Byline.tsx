import type { Person } from '@athlete/core/api/people';
import { describeAge } from '@athlete/core/age';
import { StackActions, useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Fill, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMinute } from '@/hooks/clock';
import { space } from '@/theme';
import { Avatar } from './Avatar';

interface BylineProps {
  author: Person;
  createdAt: string;
  small?: boolean;
}

/** Who wrote something and when. It opens their profile. */
export const Byline = memo(function Byline({ author, createdAt, small }: BylineProps): ReactElement {
  const navigation = useNavigation();
  const age = describeAge(createdAt, useMinute());
  return (
    <Touchable
      role="link"
      style={styles.byline}
      onPress={() => navigation.dispatch(StackActions.push('Profile', { handle: author.handle }))}
    >
      <Avatar person={author} size={small ? 36 : 44} />
      <Fill>
        <Row>
          <Text variant={small ? 'label' : 'strong'} numberOfLines={1} style={styles.shrinks}>
            {author.displayName}
          </Text>
          {author.isSample && <Chip label="Sample" tone="neutral" />}
        </Row>
        <Row gap="xs">
          <Text variant="caption" ink="muted" numberOfLines={1} style={styles.shrinks}>
            @{author.handle}
          </Text>
          <Text variant="caption" ink="muted" numberOfLines={1} style={styles.age}>
            · {age}
          </Text>
        </Row>
      </Fill>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  byline: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  age: { flexShrink: 0 },
  shrinks: { flexShrink: 1 },
});
