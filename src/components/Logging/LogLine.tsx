import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { colors } from '../../constants/colors';
import { space, TOUCH_SIZE } from '../../constants/metrics';
import { useFullText, useLogEvery } from '../../hooks/logging/useLogging';
import { usePacedPoll } from '../../hooks/polling/usePacedPoll';
import type { Connection } from '../../types/model';
import { paceText } from '../../values/logs/pace';
import { countText } from '../../values/numbers/counts';
import { layout, text } from '../ui/textStyles';
import { LogEverySheet } from './LogEverySheet';

/** The line does not scroll, so with larger text it would leave no room for the rows. */
const MAX_FONT_SCALE = 1.3;

function LogProgress({ connection, everyMs }: { connection: Connection; everyMs: number }): ReactNode {
  const rowCount = usePacedPoll(connection.id, 'numbers', (poll) => poll.log?.rowCount ?? 0);
  const lines = [`Logging: ${countText(rowCount, 'row')}`, useFullText(connection, everyMs)];
  return (
    <View style={layout.fill}>
      {lines.map((line, index) => (
        <Text key={index} maxFontSizeMultiplier={MAX_FONT_SCALE} style={text.detail}>
          {line}
        </Text>
      ))}
    </View>
  );
}

export function LogLine({ connection }: { connection: Connection }): ReactNode {
  const [everyMs] = useLogEvery(connection.id);
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsChoosing(true)}
        style={({ pressed }) => [styles.line, pressed && layout.pressed]}
      >
        <LogProgress connection={connection} everyMs={everyMs} />
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[text.detail, styles.pace]}>
          {paceText(everyMs)}
        </Text>
      </Pressable>
      {isChoosing && <LogEverySheet connection={connection} onClose={() => setIsChoosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.side,
    paddingVertical: space.tight,
    backgroundColor: colors.band,
  },
  pace: { maxWidth: '40%', textAlign: 'right', fontWeight: '600', color: colors.action },
});
