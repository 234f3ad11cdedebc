import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { absoluteUrl } from '@/api/client';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, radius, tones } from '@/theme';

interface AvatarProps {
  /** Null for a guest or a deleted user. */
  person: { displayName: string | null; avatarUrl: string | null } | null;
  size?: number;
}

const GROUNDS = [tones.accent, tones.workout, tones.run, tones.plan, tones.info, tones.warning];

/** A name always gets the same colour, which tells people apart in a list. */
function groundFor(name: string | null | undefined): string {
  const sum = [...(name ?? '')].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return (name ? GROUNDS[sum % GROUNDS.length]?.fill : undefined) ?? colors.input;
}

/** A ringed picture, or the first letter of the name. */
export function Avatar({ person, size = 44 }: AvatarProps): ReactElement {
  const [initial] = person?.displayName?.toUpperCase() ?? '';
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      {person?.avatarUrl ? (
        <Image
          source={absoluteUrl(person.avatarUrl)}
          recyclingKey={person.avatarUrl}
          accessibilityLabel=""
          style={styles.face}
        />
      ) : (
        <View style={[styles.face, { backgroundColor: groundFor(person?.displayName) }]}>
          {initial ? (
            <Text
              variant="strong"
              allowFontScaling={false}
              style={{ fontSize: size * 0.4, lineHeight: size * 0.5 }}
            >
              {initial}
            </Text>
          ) : (
            <Icon name="person" size={size * 0.45} ink="secondary" />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 2, borderWidth: 1.5, borderColor: tones.accent.ink, borderRadius: radius.round },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: colors.input,
  },
});
