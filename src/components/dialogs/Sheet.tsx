import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, Text, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { colors } from '../../constants/colors';
import { CORNER_RADIUS, space } from '../../constants/metrics';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { FormScroll } from '../forms/FormScroll';
import { shortName } from '../ui/shortName';
import { layout, text } from '../ui/textStyles';
import { useToastBottom } from '../ui/Toasts';

interface Props {
  title: string;
  /** Also Android's Back, and a tap outside. */
  onDismiss(): void;
  actions?: ReactNode;
  children?: ReactNode;
}

/**
 * A white dialog that stays above the keyboard. Its owner puts it in a Portal, with the state of
 * any text field inside that Portal: state from outside arrives a render late, and typing jumps.
 */
export function Sheet({ title, onDismiss, actions, children }: Props): ReactNode {
  // Leaves room for a toast without ever moving the buttons down, which would put Confirm where Cancel was.
  const room = useToastBottom() + space.medium;
  const place = useIsShortScreen() ? [styles.low, { paddingTop: room }] : { paddingVertical: room };
  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <View style={layout.fill}>
        <Modal
          visible
          onDismiss={onDismiss}
          overlayAccessibilityLabel="Dismiss"
          style={[styles.frame, place]}
          contentContainerStyle={styles.card}
        >
          <View role="dialog" aria-label={title} style={layout.shrink}>
            <FormScroll contentContainerStyle={styles.content}>
              <Text role="heading" style={text.title}>
                {shortName(title)}
              </Text>
              {children}
            </FormScroll>
            {actions && <View style={styles.actions}>{actions}</View>}
          </View>
        </Modal>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { padding: space.medium },
  low: { justifyContent: 'flex-end' },
  card: { flexShrink: 1, maxHeight: '100%', backgroundColor: colors.page, borderRadius: 2 * CORNER_RADIUS },
  content: { padding: space.side, paddingBottom: space.medium, gap: space.medium },
  actions: { paddingHorizontal: space.side, paddingBottom: space.medium, gap: space.tight },
});
