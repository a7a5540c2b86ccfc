import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { space } from '../../constants/metrics';
import type { IdentifyTask } from '../../hooks/discovery/useExploring';
import type { FieldBinding } from '../../hooks/editing/useForm';
import { failureNote, type Note } from '../../maps/search/searchNotes';
import { framingOf } from '../../modbus/link/route';
import type { Connection, Target } from '../../types/model';
import { unitWord } from '../../values/connections/describeTarget';
import { unitTitle } from '../../values/connections/units';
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
  /** Its facts and its problem give way to a search's. */
  isBrief: boolean;
  unitField: FieldBinding<string>;
  onIdentify(): void;
}

function statusText({ status, found }: IdentifyTask): string {
  if (status === 'running') return 'identifying…';
  if (!found) return 'not identified';
  if (status === 'cancelled') return 'identifying stopped';
  if (found.models.length > 0) return 'SunSpec';
  const isInDoubt = found.failure ?? found.problem;
  if (found.facts.length > 0) return isInDoubt ? 'partly identified' : 'no SunSpec found';
  return isInDoubt ? 'not identified' : 'identity not offered, no SunSpec';
}

function problemIn({ found }: IdentifyTask, target: Target): Note | null {
  if (found?.failure) return failureNote(found.failure, framingOf(target) === 'rtu');
  return found?.problem ? { message: found.problem } : null;
}

/** Who answers at this unit. */
export function DeviceHead({ connection, task, unitId, isBrief, unitField, onIdentify }: Props): ReactNode {
  const { name, target } = connection;
  const { title, facts = [] } = task.found ?? {};
  const isRunning = task.status === 'running';
  return (
    <>
      <HeadBand
        icon="chip"
        title={title || name}
        detail={`${unitTitle(connection, unitId)}: ${statusText(task)}`}
      >
        {isRunning && <ActivityIndicator aria-hidden />}
      </HeadBand>
      <ProblemBanner
        target={target}
        adapterFailure={task.adapterFailure}
        problem={isBrief ? null : problemIn(task, target)}
        onRetry={onIdentify}
      />
      <Fields>
        {!isBrief && facts.length > 0 && <Facts facts={facts} />}
        <View style={styles.unit}>
          <View style={layout.fill}>
            <TextField
              label={`${unitWord(target.type)} ID`}
              keys="digits"
              {...unitField}
              onSubmit={onIdentify}
            />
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
