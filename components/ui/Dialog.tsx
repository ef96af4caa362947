import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space } from '@/constants/tokens';
import { themed } from './appearance';
import { ActionButton } from './buttons';
import { Row } from './layout';
import { Overlay } from './Overlay';
import { Txt } from './Txt';

export type DialogProps = {
  title: string;
  message?: string;
  /** The go-ahead. Without one, the dialog is a menu. */
  confirm?: { label: string; onPress: () => void; danger?: boolean; blocked?: boolean };
  onClose: () => void;
  children?: ReactNode;
};

/** Mount it to open it. A tap outside does nothing, so a double tap cannot close what it opened. */
export function Dialog({ title, message, confirm, onClose, children }: DialogProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.middle}>
        <View style={[styles.box, { marginTop: top + space.sm, marginBottom: bottom + space.sm }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Txt kind="heading" role="heading" aria-level={2}>
              {title}
            </Txt>
            {message ? <Txt tone="muted">{message}</Txt> : null}
            {children}
          </ScrollView>
          <Row wrap style={styles.actions}>
            <ActionButton small grow look="outline" label="Cancel" onPress={onClose} />
            {confirm && (
              <ActionButton
                small
                grow
                testID="confirm"
                look={confirm.danger ? 'danger' : 'solid'}
                label={confirm.label}
                blocked={confirm.blocked}
                onPress={confirm.onPress}
              />
            )}
          </Row>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themed((palette) => ({
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  box: {
    flexShrink: 1,
    width: '92%',
    maxWidth: size.dialog,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  content: { padding: space.page, gap: space.md },
  actions: { padding: space.page, paddingTop: 0 },
}));
