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

/** A ringed picture, or the first letter of the name. */
export function Avatar({ person, size = 44 }: AvatarProps): ReactElement {
  const [initial] = person?.displayName?.toUpperCase() ?? '';
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      {person?.avatarUrl ? (
        <Image
          source={absoluteUrl(person.avatarUrl)}
          recyclingKey={person.avatarUrl}
          alt=""
          style={styles.face}
        />
      ) : (
        <View style={styles.face}>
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
