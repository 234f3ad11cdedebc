import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlanNoteList } from '@/components/coach/PlanNoteList';
import { ActionMenu } from '@/components/log/ActionMenu';
import { LogList } from '@/components/log/LogList';
import { ProgressView } from '@/components/progress/ProgressView';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import type { TabRoutes } from '@/routes';

const SEGMENTS = [
  { value: 'log', label: 'Log' },
  { value: 'progress', label: 'Progress' },
  { value: 'plans', label: 'Plans' },
] as const;

export function TrainTab({ route, navigation: tab }: BottomTabScreenProps<TabRoutes, 'Train'>): ReactElement {
  const navigation = useNavigation();
  // A link may name any segment.
  const segment = SEGMENTS.find(({ value }) => value === route.params?.segment)?.value ?? 'log';

  return (
    <View style={styles.page}>
      <Screen
        isTab
        title="Train"
        scroll={false}
        actions={
          <>
            <IconButton
              icon="calendar-outline"
              label="Calendar"
              onPress={() => navigation.navigate('TrainingCalendar')}
            />
            <IconButton
              icon="trophy-outline"
              label="Records"
              onPress={() => navigation.navigate('Records')}
            />
          </>
        }
        underHeader={
          <Segments
            look="tabs"
            label="Training"
            options={SEGMENTS}
            value={segment}
            onChange={(chosen) => tab.setParams({ segment: chosen })}
          />
        }
      >
        {segment === 'log' && <LogList />}
        {segment === 'progress' && <ProgressView />}
        {segment === 'plans' && <PlanNoteList />}
      </Screen>
      {segment === 'log' && <ActionMenu />}
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
