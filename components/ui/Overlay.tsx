import { useEffect, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { toast } from '@/lib/services/toast';
import { usePalette } from './appearance';
import { ToastHost } from './ToastHost';

type Props = { title: string; onClose: () => void; children: ReactNode };

/** The layer under dialogs and sheets. It holds the focus and answers Android's Back. */
export function Overlay({ title, onClose, children }: Props) {
  // A toast shown in here would vanish with the modal.
  useEffect(() => toast.showAgain, []);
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
        {children}
      </View>
      <ToastHost />
    </Modal>
  );
}
