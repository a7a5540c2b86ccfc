import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { colors } from '../../constants/colors';
import { DIVIDER_WIDTH, space, TOUCH_SIZE } from '../../constants/metrics';
import type { Figures, Trouble } from '../../modbus/client/trafficTally';
import { causeOf } from '../../modbus/messages/failure';
import type { Target } from '../../types/model';
import { figureTexts } from '../../values/diagnostics/figureText';
import { adviceText, partTitle, troubleText, unitTitle } from '../../values/diagnostics/findingText';
import { isOngoing, type Part, type UnitReport } from '../../values/diagnostics/unitReports';
import { Icon } from '../ui/Icon';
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
  target: Target;
  isLinkDown: boolean;
  isOpen: boolean;
  onPress(): void;
}

export function UnitLine({ unit, target, isLinkDown, isOpen, onPress }: UnitProps): ReactNode {
  const trouble = unit.finding?.trouble;
  const isFailing = isLinkDown || isOngoing(trouble);
  const title = unitTitle(unit.unitId, target);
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
          <Text style={text.strong}>{title}</Text>
        </View>
        <Numbers figures={unit.figures} />
        {isLinkDown && <Text style={text.failure}>Not reached</Text>}
        {trouble && <TroubleNote trouble={trouble} />}
        {trouble && isOpen && <Text style={text.detail}>{adviceText(trouble, target)}</Text>}
      </View>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
    </Pressable>
  );
}

export function PartLine({
  unit,
  part,
  target,
}: {
  unit: UnitReport;
  part: Part;
  target: Target;
}): ReactNode {
  const { trouble } = part;
  const { finding } = unit;
  const title = partTitle(part);
  const needsOwnAdvice =
    trouble && finding && isOngoing(trouble) && causeOf(trouble.failure) !== causeOf(finding.trouble.failure);
  return (
    <View
      accessible
      testID={`${unitTitle(unit.unitId, target)}, ${title}`}
      style={[styles.line, styles.part]}
    >
      <Text style={text.body}>{title}</Text>
      <Numbers figures={part.figures} />
      {trouble && <TroubleNote trouble={trouble} />}
      {needsOwnAdvice && <Text style={text.detail}>{adviceText(trouble, target)}</Text>}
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
