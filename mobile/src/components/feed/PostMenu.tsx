import type { Post } from '@athlete/core/api/posts';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { OverflowMenu, type MenuItem } from '@/components/ui/OverflowMenu';
import { useAttempt } from '@/hooks/gate';
import { removePost } from '@/hooks/posts';
import { useAccountStore } from '@/stores/account';
import { confirmDanger } from '@/stores/dialog';
import { showFailure, showToast } from '@/stores/toast';
import { CaptionSheet } from './CaptionSheet';

export function PostMenu({ post, onOwnPage }: { post: Post; onOwnPage: boolean }): ReactElement {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const isOwn = useAccountStore(({ account }) => account?.id === post.authorId);
  const [editing, setEditing] = useState(false);

  const confirmAndDelete = async (): Promise<void> => {
    if (!(await confirmDanger('Delete this post?', 'Its likes and comments go with it.', 'Delete'))) return;
    await removePost(post.id);
    if (onOwnPage) navigation.goBack();
    showToast({ message: 'Post deleted' });
  };

  const { id, handle } = post.author;
  const items: MenuItem[] = isOwn
    ? [
        { label: 'Edit caption', icon: 'create-outline', onPress: () => setEditing(true) },
        {
          label: 'Delete',
          icon: 'trash-outline',
          danger: true,
          onPress: () => confirmAndDelete().catch(showFailure),
        },
      ]
    : [
        {
          label: 'Report',
          icon: 'flag-outline',
          onPress: () => attempt({ action: 'report', target: { targetType: 'post', targetId: post.id } }),
        },
        {
          label: 'Block author',
          icon: 'ban-outline',
          danger: true,
          onPress: () => attempt({ action: 'block', person: { id, handle } }),
        },
      ];

  return (
    <>
      <OverflowMenu label="Post options" items={items} />
      {editing && <CaptionSheet post={post} onClose={() => setEditing(false)} />}
    </>
  );
}
