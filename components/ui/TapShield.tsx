import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

const SECOND_TAP_MS = 350;
const REACH = 24;

const useShield = create<{ spot: { left: number; top: number } | null }>(() => ({ spot: null }));

export function shieldUnder({ pageX, pageY }: GestureResponderEvent['nativeEvent']) {
  // A press by keyboard or screen reader has no place.
  if (!pageX) return;
  const spot = { left: pageX - REACH, top: pageY - REACH };
  useShield.setState({ spot });
  setTimeout(
    () => useShield.setState((state) => (state.spot === spot ? { spot: null } : state)),
    SECOND_TAP_MS,
  );
}

/**
 * Takes the second half of a double tap, which would land on whatever the first half brought up:
 * a step of the run that Start opened, or a dialog's Delete. One at the root, and one in each modal.
 */
export function TapShield() {
  const spot = useShield((state) => state.spot);
  return spot && <View collapsable={false} style={[styles.shield, spot]} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
