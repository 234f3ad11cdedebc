import { TEXT_LIMITS } from '@athlete/core/api/limits';
import type { Post } from '@athlete/core/api/posts';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { isOverLimit } from '@/components/ui/CharacterCounter';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { useCaptionChange } from '@/hooks/posts';

export function CaptionSheet({ post, onClose }: { post: Post; onClose: () => void }): ReactElement {
  const [caption, setCaption] = useState(post.caption);
  const change = useCaptionChange(post.id);
  return (
    <Sheet title="Edit caption" holdsTyping={caption !== post.caption} onClose={onClose}>
      <Field
        label="Caption"
        multiline
        limit={TEXT_LIMITS.caption}
        value={caption}
        onChangeText={setCaption}
        error={change.error?.message}
      />
      <Button
        label="Save"
        disabled={isOverLimit(caption, TEXT_LIMITS.caption)}
        busy={change.isPending}
        onPress={() => change.mutate(caption, { onSuccess: onClose })}
      />
    </Sheet>
  );
}
