import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { size } from '@/constants/tokens';
import { useControlProps } from './useControlProps';

export type TapProps = Omit<PressableProps, 'style' | 'onPress'> &
  Pick<ViewProps, 'style'> & {
    onPress: () => void;
    /** Announced as disabled, yet still pressable, so that a tap can show what is missing. */
    blocked?: boolean;
  };

/** Anything that can be tapped: big enough for a thumb, and visibly pressed. */
export function Tap({ role = 'button', blocked = false, onPress, style, ...rest }: TapProps) {
  const control = useControlProps({ role, blocked: blocked || !!rest.disabled, press: onPress });
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      {...control}
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
