import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '@/hooks/announcement';
import { useIsOnline } from '@/hooks/online';
import { radius, space, TEXT_GROWTH, tones, type Tone } from '@/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Fill, Row } from './Row';
import { Text } from './Text';

interface NoticeProps {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Runs from edge to edge, under a header. */
  banner?: boolean;
}

/** A message in the page: information, a warning, or a failure with its way out. */
export function Notice({ title, message, tone = 'info', icon, action, banner }: NoticeProps): ReactElement {
  const alarming = tone === 'danger' || tone === 'warning';
  useAnnouncement(tone === 'danger' ? [title, message].filter(Boolean).join('. ') : undefined);
  // A banner does not scroll, so it must leave room for the page.
  const growth = banner ? { maxFontSizeMultiplier: TEXT_GROWTH.tight } : {};
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      gap="md"
      style={[banner ? styles.banner : styles.box, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon ?? (alarming ? 'alert-circle' : 'information-circle')} size={20} ink={tone} />
      <Fill style={styles.words}>
        {title !== undefined && (
          <Text variant="label" ink={tone} {...growth}>
            {title}
          </Text>
        )}
        <Text variant="small" {...growth}>
          {message}
        </Text>
      </Fill>
      {action && <Button {...action} tone={tone} look="plain" size="compact" />}
    </Row>
  );
}

/** Shows only while offline. `message` says what that means on this screen. */
export function OfflineBanner({ message }: { message: string }): ReactElement | null {
  return useIsOnline() ? null : (
    <Notice banner title="Offline" message={message} tone="warning" icon="cloud-offline" />
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.tile },
  banner: { paddingHorizontal: space.lg },
  words: { paddingVertical: space.sm },
});
