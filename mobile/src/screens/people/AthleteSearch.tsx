import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PersonRow } from '@/components/people/PersonRow';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useHandleSearch } from '@/hooks/people';
import type { ScreenProps } from '@/routes';
import { space } from '@/theme';

export function AthleteSearch({ navigation }: ScreenProps<'Search'>): ReactElement {
  const [typed, setTyped] = useState('');
  const prefix = typed.trim().replace(/^@/, '');
  return (
    <Screen
      scroll={false}
      title="Find athletes"
      underHeader={
        <View style={styles.search}>
          <SearchField
            label="Search by handle"
            autoFocus
            maxLength={40}
            value={typed}
            onChangeText={setTyped}
          />
        </View>
      }
    >
      {prefix === '' ? (
        <EmptyNotice
          icon="people-outline"
          title="Find your training partners"
          message="Type the start of a handle."
        />
      ) : (
        <Matches prefix={prefix} onOpen={(handle) => navigation.navigate('Profile', { handle })} />
      )}
    </Screen>
  );
}

function Matches({ prefix, onOpen }: { prefix: string; onOpen: (handle: string) => void }): ReactElement {
  return (
    <PagedList
      pages={useHandleSearch(prefix)}
      renderItem={({ item }) => <PersonRow person={item} onPress={() => onOpen(item.handle)} />}
      empty={
        <EmptyNotice
          icon="search"
          tone="neutral"
          title="No one found"
          message={`No handle starts with “${prefix}”.`}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg, paddingBottom: space.md } });
