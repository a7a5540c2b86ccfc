import { type ReactNode, useMemo, useRef, useState } from 'react';
import { type LayoutChangeEvent, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { colors } from '../../constants/colors';
import { CORNER_RADIUS, DIVIDER_WIDTH, space, TOUCH_SIZE } from '../../constants/metrics';
import type { Cells } from '../../modbus/pdu/pdu';
import type { Row } from '../../values/registers/rows';
import { Action } from '../ui/Action';
import { Icon } from '../ui/Icon';
import { SwitchPill } from '../ui/SwitchPill';
import { layout, text } from '../ui/textStyles';
import { type ModeChoice, type ModeOption, modeOptions, optionValue } from './modeOptions';

/** Shows that the list goes on above the current mode. */
const ROOM_ABOVE = 1.5 * TOUCH_SIZE;

interface LineProps {
  option: ModeOption;
  value: string;
  isLive: boolean;
  isChosen: boolean;
  onPress(): void;
  onLayout?(event: LayoutChangeEvent): void;
}

function ModeLine({ option, value, isLive, isChosen, ...events }: LineProps): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-label={option.label}
      aria-valuetext={value}
      aria-checked={isChosen}
      disabled={option.isDisabled}
      style={({ pressed }) => [styles.line, isChosen && styles.chosen, pressed && layout.pressed]}
      {...events}
    >
      <View style={styles.mark}>{isChosen && <Icon name="check" size={20} color={colors.action} />}</View>
      <View style={styles.words}>
        <Text style={[text.body, layout.shrink, option.isDisabled && styles.grey]}>{option.label}</Text>
        <Text style={[option.problem ? text.detail : text.mono, styles.value, !isLive && styles.grey]}>
          {value}
        </Text>
      </View>
    </Pressable>
  );
}

interface Props {
  /** As it is saved. */
  row: Row;
  current: ModeChoice;
  cells: Cells | null;
  isLive: boolean;
  onPick(choice: ModeChoice): void;
  onClose(): void;
}

/** Every display mode, each with the value that it gives. */
export function ModePicker({ row, current, cells, isLive, onPick, onClose }: Props): ReactNode {
  const { block, address, offset } = row;
  const [isForBlock, setForBlock] = useState(current.blockMode !== block.displayMode);
  const options = useMemo(() => modeOptions(block, address, isForBlock), [block, address, isForBlock]);
  const list = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);

  const scrollOnce = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (!hasScrolled.current)
      list.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - ROOM_ABOVE), animated: false });
    hasScrolled.current = true;
  };
  const caption = cells
    ? `Raw values at ${address}${isLive ? '' : ' (not live)'}`
    : 'Start polling to see the values';

  return (
    <Modal
      visible
      onDismiss={onClose}
      overlayAccessibilityLabel="Dismiss"
      contentContainerStyle={styles.card}
    >
      <View role="dialog" aria-label="Display mode" style={layout.fill}>
        <View style={styles.head}>
          <View style={layout.fill}>
            <Text role="heading" style={text.title}>
              Display mode
            </Text>
            <Text style={text.detail}>{caption}</Text>
          </View>
          <Action label="Cancel" onPress={onClose} />
        </View>
        <ScrollView ref={list} role="radiogroup" style={styles.list}>
          {options.map((option) => {
            const { choice, label } = option;
            const isChosen =
              choice.displayMode === current.displayMode && choice.blockMode === current.blockMode;
            return (
              <ModeLine
                key={label}
                option={option}
                value={optionValue(option, cells, offset)}
                isLive={isLive}
                isChosen={isChosen}
                onPress={() => onPick(choice)}
                onLayout={isChosen ? scrollOnce : undefined}
              />
            );
          })}
        </ScrollView>
        <SwitchPill label="For the whole block" value={isForBlock} onChange={setForBlock} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    margin: space.small,
    paddingBottom: space.small,
    backgroundColor: colors.page,
    borderRadius: 2 * CORNER_RADIUS,
  },
  head: { flexDirection: 'row', alignItems: 'center', padding: space.medium, paddingLeft: space.side },
  list: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.pressed },
  line: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.medium,
    borderBottomWidth: DIVIDER_WIDTH,
    borderColor: colors.divider,
  },
  chosen: { backgroundColor: colors.band },
  mark: { width: 32, alignItems: 'center' },
  // A line of its own for the value, so that no row changes its height under the finger.
  words: { flex: 1, paddingVertical: 2 },
  value: { fontSize: 15 },
  grey: { color: colors.secondaryText },
});
