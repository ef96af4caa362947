import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { size, space } from '@/constants/tokens';
import { useAppearance } from './appearance';

const GUTTER = 5;

/** As many equal columns as fit tiles of `tileWidth`, which grows with the text size. */
export function TileGrid({ tileWidth, children }: { tileWidth: number; children: ReactNode }) {
  const room = Math.min(useWindowDimensions().width, size.column) - 2 * space.page;
  const columns = Math.max(1, Math.floor(room / (tileWidth * useAppearance().textScale)));
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => (
        <View style={[styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` }]}>{tile}</View>
      ))}
    </View>
  );
}

export const tileStyles = StyleSheet.create({ fill: { flexGrow: 1 } });

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GUTTER },
  cell: { padding: GUTTER },
});
