import { type ReactNode, useContext, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors } from '../../constants/colors';
import { space } from '../../constants/metrics';
import { text } from '../ui/textStyles';
import { RevealField } from './FormScroll';

interface NoteProps {
  error?: string;
  hint?: string;
}

export function FieldNote({ error, hint }: NoteProps): ReactNode {
  if (!error && !hint) return null;
  return (
    <Text role={error ? 'alert' : undefined} style={[error ? text.failure : text.detail, styles.note]}>
      {error ?? hint}
    </Text>
  );
}

interface Props extends NoteProps {
  label: string;
  focused?: boolean;
  refusals: number;
  children: ReactNode;
}

/** A label that floats on a field's outline, and a note under it. Paper's own label clips large text. */
export function FieldFrame({ label, focused, error, hint, refusals, children }: Props): ReactNode {
  const frame = useRef<View>(null);
  const reveal = useContext(RevealField);
  const revealError = useEffectEvent(() => error && frame.current && reveal(frame.current));
  useEffect(() => {
    if (refusals) revealError();
  }, [refusals]);

  const color = error ? colors.failure : focused ? colors.focus : colors.secondaryText;
  return (
    <View ref={frame} collapsable={false}>
      <Text aria-hidden style={[styles.label, { color }]}>
        {label}
      </Text>
      {children}
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    marginHorizontal: space.medium,
    marginBottom: -space.small,
    paddingHorizontal: space.tight,
    backgroundColor: colors.page,
    fontSize: 13,
  },
  note: { paddingTop: space.tight, paddingHorizontal: space.tight },
});
