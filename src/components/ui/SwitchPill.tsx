import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { colors } from '../../constants/colors';
import { space, TOUCH_SIZE } from '../../constants/metrics';
import { layout, text } from './textStyles';

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  /** Stands between the label and the switch. */
  children?: ReactNode;
  /** Without the outer margin, for a dialog. */
  inset?: boolean;
}

/** The grey pill with a label at the left and a green switch at the right. */
export function SwitchPill({ label, value, onChange, children, inset }: Props): ReactNode {
  // The switch is smaller than a thumb, so the space around it and the label work too.
  const toggle = { accessible: false, focusable: false, onPress: () => onChange(!value) };
  return (
    <View style={[styles.pill, !inset && styles.margins]}>
      <View style={styles.start}>
        <Pressable {...toggle} style={styles.label}>
          <Text style={[text.body, !inset && styles.large, layout.shrink]}>{label}</Text>
        </Pressable>
        {children}
      </View>
      <View>
        <Pressable {...toggle} style={StyleSheet.absoluteFill} />
        <View style={styles.switch}>
          <Switch
            accessibilityLabel={label}
            value={value}
            onValueChange={onChange}
            color={colors.switchOn}
            trackColor={{ true: colors.switchOn, false: colors.switchOff }}
            thumbColor={colors.onAccent}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', alignItems: 'center', borderRadius: 26, backgroundColor: colors.band },
  margins: { marginHorizontal: 10, marginTop: space.small },
  start: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingLeft: space.side },
  label: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_SIZE, justifyContent: 'center' },
  large: { fontSize: 18 },
  switch: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingLeft: space.small,
    paddingRight: space.side,
    // A phone's own switch would flip under a second tap that the app has not heard of yet.
    pointerEvents: Platform.OS === 'web' ? 'box-none' : 'none',
  },
});
