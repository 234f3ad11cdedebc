import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

export function ImportSources(): ReactElement {
  return (
    <>
      <Text ink="secondary">
        Bring your past results here to compete against them. You see what a file holds before anything is
        added.
      </Text>
      <Card flush>
        <ListRow icon="archive-outline" title="Strava" detail="The zip of your account’s archive" />
        <ListRow
          icon="watch-outline"
          title="Watches and running apps"
          detail="GPX, TCX or FIT, one file or a zip"
        />
        <ListRow
          icon="barbell-outline"
          title="Strong, Hevy or FitNotes"
          detail="The CSV that the app exports"
        />
        <ListRow icon="download-outline" title="This app" detail="The zip exported from Settings" />
      </Card>
    </>
  );
}
