import type { Person } from '@athlete/core/api/people';
import type { ReactElement, ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { Avatar } from './Avatar';

interface PersonRowProps {
  person: Person;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function PersonRow({ person, trailing, onPress }: PersonRowProps): ReactElement {
  return (
    <ListRow
      leading={<Avatar person={person} />}
      lines={1}
      title={person.displayName}
      detail={`@${person.handle}`}
      trailing={trailing ?? (person.isSample ? <Chip label="Sample" tone="neutral" /> : undefined)}
      onPress={onPress}
    />
  );
}
