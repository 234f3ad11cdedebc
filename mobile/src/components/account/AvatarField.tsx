import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/people/Avatar';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import type { useAvatarUpload } from '@/hooks/pickedMedia';
import { space } from '@/theme';

interface AvatarFieldProps {
  avatarUrl: string | null;
  upload: ReturnType<typeof useAvatarUpload>;
  onRemove: () => void;
}

export function AvatarField({ avatarUrl, upload, onRemove }: AvatarFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Avatar person={{ avatarUrl, displayName: null }} size={96} />
      <Row wrap>
        <Button
          label={avatarUrl ? 'Change photo' : 'Add a photo (optional)'}
          look="plain"
          size="compact"
          busy={upload.isPending}
          onPress={() => upload.mutate('photoLibrary')}
        />
        {avatarUrl && <Button label="Remove" tone="neutral" look="plain" size="compact" onPress={onRemove} />}
      </Row>
      {upload.error && (
        <View style={styles.wide}>
          <Notice tone="danger" message={upload.error.message} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: space.xs },
  wide: { alignSelf: 'stretch' },
});
