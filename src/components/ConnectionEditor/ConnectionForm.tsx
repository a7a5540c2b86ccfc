import { type ReactNode, useRef } from 'react';

import { useConnectionChanges } from '../../hooks/useConnectionChanges';
import { useForm } from '../../hooks/useForm';
import { useRoutes } from '../../hooks/useRoutes';
import type { Connection, ConnectionContents, ConnectionSettings, Target } from '../../types/model';
import { blocksOnDefaultUnit, changeSettings } from '../../values/connections/connectionEdits';
import { unitWord } from '../../values/connections/describeTarget';
import { checkConnection, connectionDraft } from '../../values/input/connectionForm';
import { countText } from '../../values/numbers/counts';
import type { Ask, Question } from '../dialogs/useQuestion';
import { Editor } from '../forms/Editor';
import { FieldPair, Fields } from '../forms/Fields';
import { FoldedFields } from '../forms/FoldedFields';
import { TextField } from '../forms/TextField';
import { ImportNotice } from './ImportNotice';
import { RtuFields, TcpFields } from './TargetFields';

interface Props {
  type: Target['type'];
  /** The connection to edit, or none for a new one. */
  connection: Connection | undefined;
  known: Partial<ConnectionSettings>;
  /** What an import brings to a new connection. */
  contents: ConnectionContents | undefined;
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

export function ConnectionForm({ type, connection, known, contents }: Props): ReactNode {
  const navigation = useRoutes();
  const savedId = useRef('');
  const changes = useConnectionChanges();
  const form = useForm(connectionDraft(type, connection ?? known), checkConnection);

  const save = async (settings: ConnectionSettings, ask: Ask): Promise<boolean> => {
    const question = connection && moveQuestion(connection, settings.defaultUnit);
    const answer = question ? await ask(question) : 'no';
    if (answer === 'cancel') return false;
    const saved = await (connection
      ? changes.edit(connection.id, changeSettings(settings, answer === 'yes'))
      : changes.add(settings, contents));
    savedId.current = saved.id;
    return true;
  };
  const showImported = (): void =>
    navigation.reset({
      routes: [{ name: 'Connections' }, { name: 'PollTable', params: { connectionId: savedId.current } }],
      index: 1,
    });

  return (
    <Editor form={form} save={save} leave={contents && showImported}>
      {contents && <ImportNotice contents={contents} />}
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
