import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { toast } from '@/lib/services/toast';
import { usePalette } from './appearance';
import { FocusedFieldContext } from './ScrollBody';
import { TapShield } from './TapShield';
import { ToastHost } from './ToastHost';

type Props = { title: string; onClose: () => void; children: ReactNode };

/** The layer under dialogs and sheets. It holds the focus and answers Android's Back. */
export function Overlay({ title, onClose, children }: Props) {
  // A toast shown in here would vanish with the modal.
  useEffect(() => toast.showAgain, []);
  // A modal would stay over the next screen, as after a browser's Back.
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) onClose();
  }, [focused, onClose]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[StyleSheet.absoluteFill, { backgroundColor: usePalette().scrim }]}>
        {/* The page behind must not scroll to a field in here. */}
        <FocusedFieldContext value={null}>{children}</FocusedFieldContext>
      </View>
      <TapShield />
      <ToastHost />
    </Modal>
  );
}
