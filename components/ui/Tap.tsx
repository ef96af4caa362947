import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { size } from '@/constants/tokens';
import { shieldUnder } from './TapShield';
import { useControlProps } from './useControlProps';

export type TapProps = Omit<PressableProps, 'style' | 'onPress'> &
  Pick<ViewProps, 'style'> & {
    onPress: () => void;
    /** Announced as disabled, yet still pressable, so that a tap can show what is missing. */
    blocked?: boolean;
    /** A double tap acts once. It is on for buttons, except those that open and close. */
    once?: boolean;
  };

/** Anything that can be tapped: big enough for a thumb, and visibly pressed. */
export function Tap({ role = 'button', blocked = false, once, onPress, style, ...rest }: TapProps) {
  const shielded = once ?? (role === 'button' && rest['aria-expanded'] === undefined);
  const control = useControlProps({ role, blocked: blocked || !!rest.disabled, press: onPress });
  return (
    <Pressable
      role={role}
      onPress={(event) => {
        if (shielded) shieldUnder(event.nativeEvent);
        onPress();
      }}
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
