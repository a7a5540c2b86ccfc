import { useHeaderHeight } from '@react-navigation/elements';
import { Children, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  type ScrollViewProps,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { space } from '../../constants/metrics';
import { layout } from '../ui/textStyles';

const NARROWEST_FIELD = 130;

export function Fields({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.fields}>{children}</View>;
}

/** Short fields side by side, or one under the other where they would not fit. */
export function FieldPair({ children }: { children: ReactNode }): ReactNode {
  const flexBasis = NARROWEST_FIELD * useWindowDimensions().fontScale;
  return (
    <View style={styles.pair}>
      {Children.map(children, (child) => child && <View style={{ flexGrow: 1, flexBasis }}>{child}</View>)}
    </View>
  );
}

/** For the list or scroll view inside `AboveKeyboard`. */
export const FORM_SCROLLING = {
  automaticallyAdjustKeyboardInsets: true,
  keyboardShouldPersistTaps: 'handled',
} satisfies ScrollViewProps;

/** Edge-to-edge Android does not shrink the window for the keyboard. On iOS the scroll view makes room. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      keyboardVerticalOffset={useHeaderHeight()}
      style={layout.fill}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: space.side, paddingVertical: space.medium, gap: space.medium },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.medium },
});
