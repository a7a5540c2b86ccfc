import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { colors } from '../../../constants/colors';
import { DIVIDER_WIDTH, space } from '../../../constants/metrics';
import { usePoll } from '../../../hooks/useAppState';
import { describeFailure } from '../../../modbus/messages/failure';
import { codeLabel } from '../../../modbus/pdu/pdu';
import type { Feed } from '../../../reducers/feed';
import type { Block, Connection } from '../../../types/model';
import { POLLING_OFF, unitSettings, unitTitle } from '../../../values/connections/units';
import { timeText } from '../../../values/numbers/durations';
import { placeText } from '../../../values/registers/addressing';
import { Icon } from '../../ui/Icon';
import { RowButton } from '../../ui/ListRow';
import { shortName } from '../../ui/shortName';
import { layout, text } from '../../ui/textStyles';
import { ProblemLine } from '../ProblemLine';
import { SplitOffer } from './SplitOffer';

/** A heading covers rows while it sticks, so it must stay low. */
const LONGEST_UNIT_TITLE = 40;

interface Props {
  connection: Connection;
  block: Block;
  isFolded: boolean;
  onFold(block: Block): void;
  onMenu(block: Block): void;
}

export function blockTitle({ functionCode, startAddress, quantity }: Block): string {
  return placeText(functionCode, startAddress, quantity);
}

function staleText(feed: Feed | undefined): string | null {
  return feed?.lastGood && !feed.live ? `Not live, read at ${timeText(feed.lastGood.at)}` : null;
}

export const BlockHeader = memo(function BlockHeader(props: Props): ReactNode {
  const { connection, block, isFolded, onFold, onMenu } = props;
  const { isOff } = unitSettings(connection, block.unitId);
  const state = usePoll(connection.id, ({ feeds }) => (isOff ? POLLING_OFF : staleText(feeds[block.id])));
  const hiddenProblem = usePoll(connection.id, ({ feeds }) => {
    const failure = isFolded && !isOff && feeds[block.id]?.failure;
    return failure ? describeFailure(failure) : null;
  });
  const title = blockTitle(block);
  const unit = shortName(unitTitle(connection, block.unitId), LONGEST_UNIT_TITLE);
  return (
    <View style={[styles.band, isFolded && styles.folded, hiddenProblem !== null && styles.failed]}>
      <View style={styles.line}>
        <Pressable
          role="button"
          aria-expanded={!isFolded}
          accessibilityHint={isFolded ? 'Shows its rows' : 'Folds its rows away'}
          onPress={() => onFold(block)}
          style={({ pressed }) => [styles.fold, pressed && layout.pressed]}
        >
          <View style={layout.fill}>
            <Text role="heading" style={text.strong}>
              {title}
            </Text>
            <Text style={text.detail}>
              {[unit, codeLabel(block.functionCode), state].filter(Boolean).join(' · ')}
            </Text>
            <ProblemLine problem={hiddenProblem} />
          </View>
          <Icon name={isFolded ? 'chevron-down' : 'chevron-up'} color={colors.secondaryText} />
        </Pressable>
        <RowButton
          icon="dots-vertical"
          label={`Options for ${title}, ${unit}`}
          onPress={() => onMenu(block)}
        />
      </View>
      {!isOff && !isFolded && <SplitOffer connectionId={connection.id} block={block} />}
    </View>
  );
});

const styles = StyleSheet.create({
  band: { backgroundColor: colors.band },
  folded: { borderBottomWidth: DIVIDER_WIDTH, borderColor: colors.page },
  failed: { backgroundColor: colors.failureBackground },
  line: { flexDirection: 'row' },
  fold: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.side,
    paddingVertical: space.tight,
  },
});
