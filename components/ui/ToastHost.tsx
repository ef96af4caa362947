import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radius, size, space } from '@/constants/tokens';
import { useReducedMotion } from '@/lib/hooks/useReducedMotion';
import { themed } from './appearance';
import { Glyph } from './Glyph';
import { layout } from './layout';
import { Txt } from './Txt';

function Message({ text, failed }: { text: string | undefined; failed?: boolean }) {
  const styles = useStyles();
  if (!text) return null;
  return (
    <View role="alert" style={[styles.toast, failed && styles.failed]}>
      <Glyph name={failed ? 'error-outline' : 'check-circle'} tone="onSolid" />
      <Txt kind="strong" tone="onSolid" style={layout.grow}>
        {text}
      </Txt>
    </View>
  );
}

const config: ToastConfig = {
  success: ({ text1, isVisible }) => <Message text={isVisible ? text1 : undefined} />,
  error: ({ text1, isVisible }) => <Message failed text={isVisible ? text1 : undefined} />,
};

const AT_ONCE = { type: 'timing', duration: 0 } as const;

/** One at the root, and one in each modal, which would cover the root's. */
export function ToastHost() {
  return (
    <Toast
      config={config}
      swipeable={false}
      animationConfig={useReducedMotion() ? AT_ONCE : undefined}
      topOffset={useSafeAreaInsets().top + space.xs}
    />
  );
}

const useStyles = themed((palette) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    width: '94%',
    maxWidth: size.dialog,
    padding: space.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: palette.card,
    backgroundColor: palette.solid,
    pointerEvents: 'none',
  },
  failed: { backgroundColor: palette.error },
}));
