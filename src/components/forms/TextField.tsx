import { type ReactNode, useState } from 'react';
import { type KeyboardTypeOptions, Platform, StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import type { FieldBinding } from '../../hooks/editing/useForm';
import { TAKES_DOUBLE_TAPS } from '../ui/DoubleTapGuard';
import { FieldFrame } from './FieldFrame';

/**
 * `symbols` has minus, separators and, one tap away, the hex letters, all of which number pads lack.
 * A `list` wraps, so that none of it is out of sight. Android's password keyboard would prevent that.
 * In `lines`, the return key starts a new line.
 */
type Keys = 'words' | 'digits' | 'symbols' | 'list' | 'lines';

const KEYBOARDS: Record<Keys, KeyboardTypeOptions> = {
  words: 'default',
  lines: 'default',
  digits: 'number-pad',
  symbols: Platform.select({
    ios: 'numbers-and-punctuation',
    android: 'visible-password',
    default: 'default',
  }),
  list: Platform.select({ ios: 'numbers-and-punctuation', default: 'default' }),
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
  const [focused, setFocused] = useState(false);
  const hasLines = keys === 'lines';
  return (
    <FieldFrame label={label} focused={focused} error={error} hint={hint} refusals={props.refusals}>
      <View {...TAKES_DOUBLE_TAPS}>
        <TextInput
          mode="outlined"
          accessibilityLabel={label}
          value={value}
          error={error !== undefined}
          keyboardType={KEYBOARDS[keys]}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType={hasLines ? 'default' : 'done'}
          multiline={hasLines || keys === 'list'}
          submitBehavior={hasLines ? 'newline' : 'blurAndSubmit'}
          contentStyle={hasLines && styles.lines}
          autoFocus={props.autoFocus}
          disabled={props.disabled}
          left={prefix ? <TextInput.Affix text={prefix} /> : undefined}
          right={suffix ? <TextInput.Affix text={suffix} /> : undefined}
          onChangeText={props.onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            props.onBlur?.();
          }}
          onSubmitEditing={props.onSubmit}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ lines: { minHeight: 140 } });
