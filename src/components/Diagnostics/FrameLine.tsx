import { format } from 'date-fns/format';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors } from '../../constants/colors';
import { MONO_FONT, space } from '../../constants/metrics';
import type { CapturedFrame } from '../../modbus/client/traffic';
import type { FrameKind } from '../../modbus/link/transport';
import { describeFrame, frameHex } from '../../modbus/messages/frameText';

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
  frame,
  tcp,
}: {
  frame: CapturedFrame;
  tcp: boolean;
}): ReactNode {
  const style = [styles.words, { color: INK[frame.kind] }];
  const direction = frame.kind === 'sent' ? '→' : '←';
  return (
    <View accessible style={styles.line}>
      <Text
        style={style}
      >{`${format(frame.at, 'HH:mm:ss.SSS')} ${direction} ${describeFrame(frame, tcp)}`}</Text>
      <Text style={style}>{frameHex(frame.bytes)}</Text>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.medium, paddingVertical: space.tight },
  words: { fontFamily: MONO_FONT, fontSize: 12 },
});
