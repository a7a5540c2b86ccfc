import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { space } from '../../constants/metrics';
import type { IdentifyTask } from '../../hooks/useExploring';
import type { FieldBinding } from '../../hooks/useForm';
import type { Connection } from '../../types/model';
import { unitWord } from '../../values/connections/describeTarget';
import { Fields } from '../forms/Fields';
import { TextField } from '../forms/TextField';
import { Action } from '../ui/Action';
import { HeadBand } from '../ui/Bands';
import { Facts } from '../ui/Facts';
import { layout } from '../ui/textStyles';
import { ProblemBanner } from './ProblemBanner';

interface Props {
  connection: Connection;
  task: IdentifyTask;
  unitId: number;
  showsFacts: boolean;
  unitField: FieldBinding<string>;
  onIdentify(): void;
}

function statusText({ status, found }: IdentifyTask): string {
  if (status === 'running') return 'identifying…';
  if (!found) return 'not identified';
  if (status === 'cancelled') return 'identifying stopped';
  if (found.models.length > 0) return 'SunSpec';
  if (found.facts.length > 0) return 'no SunSpec found';
  return found.problem ? 'not identified' : 'identity not offered, no SunSpec';
}

/** Who answers at this unit. */
export function DeviceHead({
  connection,
  task,
  unitId,
  showsFacts,
  unitField,
  onIdentify,
}: Props): ReactNode {
  const { name, target } = connection;
  const { title, facts = [], problem } = task.found ?? {};
  const unit = unitWord(target.type);
  const isRunning = task.status === 'running';
  return (
    <>
      <HeadBand icon="chip" title={title || name} detail={`${unit} ${unitId}: ${statusText(task)}`}>
        {isRunning && <ActivityIndicator aria-hidden />}
      </HeadBand>
      <ProblemBanner
        target={target}
        adapterFailure={task.adapterFailure}
        problem={problem ? { message: problem } : null}
        onRetry={onIdentify}
      />
      <Fields>
        {showsFacts && facts.length > 0 && <Facts facts={facts} />}
        <View style={styles.unit}>
          <View style={layout.fill}>
            <TextField label={`${unit} ID`} keys="digits" {...unitField} onSubmit={onIdentify} />
          </View>
          {isRunning ? (
            <Action label="Cancel" accessibilityLabel="Cancel identifying" onPress={task.cancel} />
          ) : (
            <Action label="Identify" onPress={onIdentify} />
          )}
        </View>
      </Fields>
    </>
  );
}

const styles = StyleSheet.create({
  unit: { flexDirection: 'row', alignItems: 'center', gap: space.medium },
});
