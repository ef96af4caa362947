import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { usePalette } from './appearance';

type Props = { share: number; size: number; children: ReactNode };

/** A ring filled to `share`, from 0 to 1, around its figure. */
export function Gauge({ share, size, children }: Props) {
  const palette = usePalette();
  const strokeWidth = size / 13;
  const middle = size / 2;
  const ring = { cx: middle, cy: middle, r: middle - strokeWidth / 2, strokeWidth, fill: 'none' };
  const around = 2 * Math.PI * ring.r;
  return (
    <View style={[styles.gauge, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={palette.hairline} />
          {share > 0 && (
            <Circle {...ring} stroke={palette.solid} strokeDasharray={[share * around, around]} />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
