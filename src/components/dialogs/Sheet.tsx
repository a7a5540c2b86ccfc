import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, Text, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { colors } from '../../constants/colors';
import { CORNER_RADIUS, space } from '../../constants/metrics';
import { layout, text } from '../ui/textStyles';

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
  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <View style={layout.fill}>
        <Modal
          visible
          onDismiss={onDismiss}
          overlayAccessibilityLabel="Dismiss"
          style={styles.frame}
          contentContainerStyle={styles.card}
        >
          <View role="dialog" aria-label={title} style={layout.shrink}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <Text role="heading" style={text.title} numberOfLines={3}>
                {title}
              </Text>
              {children}
            </ScrollView>
            {actions && <View style={styles.actions}>{actions}</View>}
          </View>
        </Modal>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { padding: space.medium },
  card: { flexShrink: 1, maxHeight: '100%', backgroundColor: colors.page, borderRadius: 2 * CORNER_RADIUS },
  content: { padding: space.side, paddingBottom: space.medium, gap: space.medium },
  actions: { paddingHorizontal: space.side, paddingBottom: space.medium, gap: space.tight },
});
