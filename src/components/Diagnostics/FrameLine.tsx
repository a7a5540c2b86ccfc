import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors } from '../../constants/colors';
import { MONO_FONT, space } from '../../constants/metrics';
import type { CapturedFrame } from '../../modbus/client/trafficFrames';
import type { FramingName } from '../../modbus/link/route';
import type { FrameKind } from '../../modbus/link/transport';
import { frameHex } from '../../modbus/messages/frameText';
import { frameHeading } from '../../values/diagnostics/frameHeading';

const INK: Record<FrameKind, string> = {
  sent: colors.terminalSent,
  check: colors.terminalSent,
  reply: colors.terminalReceived,
  rejected: colors.terminalFault,
  late: colors.terminalNote,
  skipped: colors.terminalNote,
  echo: colors.terminalNote,
};

export const FrameLine = memo(function FrameLine({
  framing,
  ...frame
}: CapturedFrame & { framing: FramingName }): ReactNode {
  const style = [styles.words, { color: INK[frame.kind] }];
  return (
    <View accessible style={styles.line}>
      <Text style={style}>{frameHeading(frame, framing)}</Text>
      <Text style={style}>{frameHex(frame.bytes)}</Text>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.medium, paddingVertical: space.tight },
  words: { fontFamily: MONO_FONT, fontSize: 12 },
});
