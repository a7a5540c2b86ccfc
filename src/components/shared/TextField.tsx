import type { ReactNode } from 'react';
import { type KeyboardTypeOptions, Platform, StyleSheet, Text, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { space } from '../../constants/metrics';
import type { FieldBinding } from '../../hooks/useForm';
import { text } from './textStyles';

/** `symbols` has minus, separators and, one tap away, the hex letters, all of which number pads lack. */
type Keys = 'words' | 'digits' | 'symbols';

const KEYBOARDS: Record<Keys, KeyboardTypeOptions> = {
  words: 'default',
  digits: 'number-pad',
  symbols: Platform.select({
    ios: 'numbers-and-punctuation',
    android: 'visible-password',
    default: 'default',
  }),
};

interface Props extends FieldBinding<string> {
  label: string;
  keys?: Keys;
  hint?: string;
  prefix?: string;
  suffix?: string;
  autoFocus?: boolean;
  disabled?: boolean;
  onBlur?(): void;
  onSubmit?(): void;
}

export function TextField(props: Props): ReactNode {
  const { label, keys = 'words', value, error, hint, prefix, suffix } = props;
  return (
    <View>
      <TextInput
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        value={value}
        error={error !== undefined}
        keyboardType={KEYBOARDS[keys]}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
        autoFocus={props.autoFocus}
        disabled={props.disabled}
        left={prefix ? <TextInput.Affix text={prefix} /> : undefined}
        right={suffix ? <TextInput.Affix text={suffix} /> : undefined}
        onChangeText={props.onChange}
        onBlur={props.onBlur}
        onSubmitEditing={props.onSubmit}
      />
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

export function FieldNote({ error, hint }: { error?: string; hint?: string }): ReactNode {
  if (!error && !hint) return null;
  return (
    <Text role={error ? 'alert' : undefined} style={[error ? text.failure : text.detail, styles.note]}>
      {error ?? hint}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { paddingTop: space.tight, paddingHorizontal: space.tight } });
