import type { ReactNode } from 'react';

import { useConnectionChanges } from '../../hooks/useConnectionChanges';
import { useForm } from '../../hooks/useForm';
import type { ConnectionSettings, Connection, Target } from '../../types/model';
import { blocksOnDefaultUnit, changeSettings } from '../../values/connections/connectionEdits';
import { unitWord } from '../../values/connections/describeTarget';
import { checkConnection, connectionDraft } from '../../values/input/connectionForm';
import { countText } from '../../values/numbers/counts';
import type { Ask, Question } from '../dialogs/useQuestion';
import { Editor } from '../forms/Editor';
import { FieldPair, Fields } from '../forms/Fields';
import { FoldedFields } from '../forms/FoldedFields';
import { TextField } from '../forms/TextField';
import { RtuFields, TcpFields } from './TargetFields';

interface Props {
  type: Target['type'];
  /** The connection to edit, or none for a new one. */
  connection: Connection | undefined;
  known: Partial<ConnectionSettings>;
}

function moveQuestion(connection: Connection, newUnit: number): Question | null {
  const count = blocksOnDefaultUnit(connection).length;
  if (count === 0 || newUnit === connection.defaultUnit) return null;
  const unit = unitWord(connection.target.type).toLowerCase();
  return {
    title: `Move ${countText(count, 'block')} to ${unit} ${newUnit}?`,
    message: `Otherwise reads and writes there keep going to ${unit} ${connection.defaultUnit}.`,
    yes: 'Move',
    no: `Keep on ${unit} ${connection.defaultUnit}`,
  };
}

export function ConnectionForm({ type, connection, known }: Props): ReactNode {
  const changes = useConnectionChanges();
  const form = useForm(connectionDraft(type, connection ?? known), checkConnection);

  const save = async (settings: ConnectionSettings, ask: Ask): Promise<boolean> => {
    const question = connection && moveQuestion(connection, settings.defaultUnit);
    const answer = question ? await ask(question) : 'no';
    if (answer === 'cancel') return false;
    await (connection
      ? changes.edit(connection.id, changeSettings(settings, answer === 'yes'))
      : changes.add(settings));
    return true;
  };

  return (
    <Editor form={form} save={save}>
      <Fields>
        <TextField label="Name" hint="Optional" {...form.bind('name')} />
        {type === 'tcp' ? <TcpFields form={form} /> : <RtuFields form={form} />}
        <FieldPair>
          <TextField
            label={`Default ${unitWord(type).toLowerCase()} ID`}
            keys="digits"
            {...form.bind('defaultUnit')}
          />
          <TextField label="Timeout" keys="digits" suffix="ms" {...form.bind('timeoutMs')} />
        </FieldPair>
        <FoldedFields
          label="Advanced"
          startsOpen={Boolean(connection?.settleMs || connection?.gapMs)}
          hasError={Boolean(form.errors.settleMs ?? form.errors.gapMs)}
        >
          <TextField
            label="Wait after connecting"
            keys="digits"
            suffix="ms"
            hint="Some inverters need 1000 to 5000 ms."
            {...form.bind('settleMs')}
          />
          <TextField
            label="Gap between requests"
            keys="digits"
            suffix="ms"
            hint="Some meters restart without one."
            {...form.bind('gapMs')}
          />
        </FoldedFields>
      </Fields>
    </Editor>
  );
}
