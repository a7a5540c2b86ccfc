import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { colors } from '../../constants/colors';
import { DIVIDER_WIDTH, space, TOUCH_SIZE } from '../../constants/metrics';
import type { Figures, Trouble } from '../../modbus/client/trafficTally';
import { causeOf } from '../../modbus/messages/failure';
import type { Connection } from '../../types/model';
import { POLLING_OFF, unitSettings, unitTitle } from '../../values/connections/units';
import { figureTexts } from '../../values/diagnostics/figureText';
import { adviceText, partTitle, troubleText } from '../../values/diagnostics/findingText';
import { isOngoing, type Part, type UnitReport } from '../../values/diagnostics/unitReports';
import { Icon } from '../ui/Icon';
import { shortName } from '../ui/shortName';
import { layout, text } from '../ui/textStyles';

/** A line each, so that no row changes its height as the digits grow. */
function Numbers({ figures }: { figures: Figures }): ReactNode {
  return figureTexts(figures).map((words, index) => (
    <Text key={index} style={text.monoDetail}>
      {words}
    </Text>
  ));
}

function TroubleNote({ trouble }: { trouble: Trouble }): ReactNode {
  return <Text style={isOngoing(trouble) ? text.failure : text.detail}>{troubleText(trouble)}</Text>;
}

interface UnitProps {
  unit: UnitReport;
  connection: Connection;
  isLinkDown: boolean;
  isOpen: boolean;
  onPress(): void;
}

export function UnitLine({ unit, connection, isLinkDown, isOpen, onPress }: UnitProps): ReactNode {
  const trouble = unit.finding?.trouble;
  const { isOff } = unitSettings(connection, unit.unitId);
  const isFailing = !isOff && (isLinkDown || isOngoing(trouble));
  const title = unitTitle(connection, unit.unitId);
  return (
    <Pressable
      role="button"
      aria-expanded={isOpen}
      testID={title}
      onPress={onPress}
      style={({ pressed }) => [
        styles.line,
        styles.unit,
        isFailing && styles.failing,
        pressed && layout.pressed,
      ]}
    >
      <View style={layout.fill}>
        <View style={styles.title}>
          {isFailing && <Icon name="alert-circle" size={18} color={colors.failure} />}
          <Text style={[text.strong, layout.shrink]}>{shortName(title)}</Text>
        </View>
        <Numbers figures={unit.figures} />
        {isOff && <Text style={text.detail}>{POLLING_OFF}</Text>}
        {isLinkDown && !isOff && <Text style={text.failure}>Not reached</Text>}
        {trouble && <TroubleNote trouble={trouble} />}
        {trouble && isOpen && <Text style={text.detail}>{adviceText(trouble, connection.target)}</Text>}
      </View>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
    </Pressable>
  );
}

export function PartLine({
  unit,
  part,
  connection,
}: {
  unit: UnitReport;
  part: Part;
  connection: Connection;
}): ReactNode {
  const { trouble } = part;
  const { finding } = unit;
  const title = partTitle(part);
  const needsOwnAdvice =
    trouble && finding && isOngoing(trouble) && causeOf(trouble.failure) !== causeOf(finding.trouble.failure);
  return (
    <View
      accessible
      testID={`${unitTitle(connection, unit.unitId)}, ${title}`}
      style={[styles.line, styles.part]}
    >
      <Text style={text.body}>{title}</Text>
      <Numbers figures={part.figures} />
      {trouble && <TroubleNote trouble={trouble} />}
      {needsOwnAdvice && <Text style={text.detail}>{adviceText(trouble, connection.target)}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    paddingVertical: space.small,
    paddingRight: space.medium,
    borderBottomWidth: DIVIDER_WIDTH,
    borderColor: colors.divider,
  },
  unit: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', paddingLeft: space.side },
  part: { paddingLeft: space.side + space.medium },
  failing: { backgroundColor: colors.failureBackground },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.tight },
});
