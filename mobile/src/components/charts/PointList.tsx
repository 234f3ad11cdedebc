import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { space } from '@/theme';
import type { ChartPoint } from './layout';

const FIRST_ROWS = 12;
const MORE_ROWS = 40;

interface PointListProps {
  points: readonly ChartPoint[];
  onOpen?: (index: number) => void;
}

/** A chart as text, latest first. It is also the way to a point by keyboard or screen reader. */
export function PointList({ points, onOpen }: PointListProps): ReactElement {
  const [count, setCount] = useState(FIRST_ROWS);
  const rows = [...points.entries()].slice(-count).reverse();
  return (
    <View style={styles.list}>
      {rows.map(([index, { reading, label }]) => (
        <ListRow key={index} title={reading} detail={label} onPress={onOpen && (() => onOpen(index))} />
      ))}
      {count < points.length && (
        <Button label="Show more" look="plain" onPress={() => setCount(count + MORE_ROWS)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -space.lg } });
