import { type ReactNode, useMemo, useRef, useState } from 'react';
import { type LayoutChangeEvent, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { colors } from '../../../constants/colors';
import { CORNER_RADIUS, DIVIDER_WIDTH, space, TOUCH_SIZE } from '../../../constants/metrics';
import { useLastCells } from '../../../hooks/polling/useLastCells';
import { useFeedState, usePoll } from '../../../hooks/useAppState';
import type { Row } from '../../../values/registers/rows';
import { Action } from '../../ui/Action';
import { Icon } from '../../ui/Icon';
import { SwitchPill } from '../../ui/SwitchPill';
import { layout, text } from '../../ui/textStyles';
import { type ModeChoice, type ModeOption, modeOptions, optionValue } from './modeOptions';

/** Shows that the list goes on above the current mode. */
const ROOM_ABOVE = 1.5 * TOUCH_SIZE;

interface Subject {
  connectionId: string;
  /** As it is saved. */
  row: Row;
}

/** At the slower pace, since 25 numbers cost as much as a drawing. */
function LiveValue({
  connectionId,
  row,
  option,
  isLive,
}: Subject & { option: ModeOption; isLive: boolean }): ReactNode {
  const value = optionValue(option, useLastCells(connectionId, row.block.id, 'drawings'), row.offset);
  return (
    <Text style={[option.problem ? text.detail : text.mono, styles.value, !isLive && styles.grey]}>
      {value}
    </Text>
  );
}

interface LineProps {
  option: ModeOption;
  children: ReactNode;
  isChosen: boolean;
  onPress(): void;
  onLayout?(event: LayoutChangeEvent): void;
}

function ModeLine({ option, isChosen, children, ...events }: LineProps): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-checked={isChosen}
      disabled={option.isDisabled}
      style={({ pressed }) => [styles.line, isChosen && styles.chosen, pressed && layout.pressed]}
      {...events}
    >
      <View style={styles.mark}>{isChosen && <Icon name="check" size={20} color={colors.action} />}</View>
      <View style={styles.words}>
        <Text aria-label={option.label} style={[text.body, option.isDisabled && styles.grey]}>
          {option.label}
        </Text>
        {children}
      </View>
    </Pressable>
  );
}

interface Props extends Subject {
  current: ModeChoice;
  onPick(choice: ModeChoice): void;
  onClose(): void;
}

/** Every display mode, each with the value that it gives. */
export function ModePicker({ connectionId, row, current, onPick, onClose }: Props): ReactNode {
  const { block, address } = row;
  const { isCurrent: isLive } = useFeedState(connectionId, block.id);
  const isRead = usePoll(connectionId, ({ feeds }) => Boolean(feeds[block.id]?.lastGood));
  const [isForBlock, setForBlock] = useState(current.blockMode !== block.displayMode);
  const options = useMemo(() => modeOptions(block, address, isForBlock), [block, address, isForBlock]);
  const list = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);

  const scrollOnce = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (!hasScrolled.current)
      list.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - ROOM_ABOVE), animated: false });
    hasScrolled.current = true;
  };
  const caption = isRead
    ? `Raw values at ${address}${isLive ? '' : ' (not live)'}`
    : 'Values show once polling has read this block';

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
                isChosen={isChosen}
                onPress={() => onPick(choice)}
                onLayout={isChosen ? scrollOnce : undefined}
              >
                <LiveValue {...{ connectionId, row, option, isLive }} />
              </ModeLine>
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
