import { type ReactNode, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { space } from '../../../constants/metrics';
import type { LiveReads } from '../../../hooks/maps/useLiveReads';
import { adviseOn } from '../../../modbus/messages/advice';
import { describeFailure } from '../../../modbus/messages/failure';
import type { ConnectionSettings } from '../../../types/model';
import { describeTarget, unitWord } from '../../../values/connections/describeTarget';
import { timeText } from '../../../values/numbers/durations';
import { Action } from '../../ui/Action';
import { Banner } from '../../ui/Banner';
import { RowButton } from '../../ui/ListRow';
import { OfflineBanner } from '../../ui/OfflineBanner';
import { text } from '../../ui/textStyles';
import { DeviceSheet } from './DeviceSheet';

interface Props {
  device: ConnectionSettings | null;
  isSaved: boolean;
  /** Each row of the file names its unit. */
  hasOwnUnits: boolean;
  reads: LiveReads;
  onChange(device: ConnectionSettings): void;
}

/** Where the values beside the answers come from. */
export function LiveSource({
  reads: { failure, readAt, readAgain },
  hasOwnUnits,
  ...props
}: Props): ReactNode {
  const { device } = props;
  const [isEditing, setEditing] = useState(false);
  const edit = (): void => setEditing(true);
  return (
    <>
      {device ? (
        <View style={styles.line}>
          <Text style={[text.detail, styles.words]}>
            {`Values from ${describeTarget(device.target)}`}
            {!hasOwnUnits && `, ${unitWord(device.target.type).toLowerCase()} ${device.defaultUnit}`}
            {readAt !== null && `, read at ${timeText(readAt)}`}
          </Text>
          <View style={styles.actions}>
            {!(props.isSaved && hasOwnUnits) && (
              <Action label="Change" accessibilityLabel="Change device" onPress={edit} />
            )}
            <RowButton icon="refresh" label="Read again" onPress={readAgain} />
          </View>
        </View>
      ) : (
        <Banner
          tone="notice"
          message="See what each answer reads on the device."
          action={{ label: 'Show live values', onPress: edit }}
        />
      )}
      {device?.target.type === 'tcp' && <OfflineBanner />}
      {failure && (
        <Banner
          tone="failure"
          message={describeFailure(failure)}
          advice={adviseOn(failure)}
          action={{ label: 'Retry', onPress: readAgain }}
        />
      )}
      {isEditing && (
        <Portal>
          <DeviceSheet {...props} onClose={() => setEditing(false)} />
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingLeft: space.side },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  actions: { flexDirection: 'row' },
});
