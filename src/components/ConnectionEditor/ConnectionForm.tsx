import { type ReactNode, useRef } from 'react';

import { useConnectionChanges } from '../../hooks/editing/useConnectionChanges';
import { useForm } from '../../hooks/editing/useForm';
import { useRoutes } from '../../hooks/useRoutes';
import type { Connection, ConnectionContents, ConnectionSettings, Target } from '../../types/model';
import { blocksOnDefaultUnit, changeSettings, newConnection } from '../../values/connections/connectionEdits';
import { unitWord } from '../../values/connections/describeTarget';
import { canRead, checkConnection, connectionDraft, DEFAULT_UNIT } from '../../values/input/connectionForm';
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

function moveQuestion(connection: Connection, { target, defaultUnit }: ConnectionSettings): Question | null {
  const count = blocksOnDefaultUnit(connection).length;
  if (count === 0 || defaultUnit === connection.defaultUnit) return null;
  const unit = unitWord(target.type).toLowerCase();
  const old = `${unit} ${connection.defaultUnit}`;
  const move = { title: `Move ${countText(count, 'block')} to ${unit} ${defaultUnit}?`, yes: 'Move' };
  return canRead(target, connection.defaultUnit)
    ? { ...move, message: `Otherwise reads and writes there keep going to ${old}.`, no: `Keep on ${old}` }
    : { ...move, message: `RTU cannot read ${old}.` };
}

export function ConnectionForm({ type, connection, known, contents }: Props): ReactNode {
  const navigation = useRoutes();
  const savedId = useRef('');
  const changes = useConnectionChanges();
  const { defaultUnit = DEFAULT_UNIT } = connection ?? known;
  const unitIds = (connection ?? contents)?.blocks.map(({ unitId }) => unitId);
  const otherUnitIds = unitIds?.filter((unitId) => unitId !== defaultUnit);
  const form = useForm(connectionDraft(type, connection ?? known), (draft) =>
    checkConnection(draft, otherUnitIds),
  );

  const save = async (settings: ConnectionSettings, ask: Ask): Promise<boolean> => {
    const before = connection ?? newConnection({ ...settings, defaultUnit }, 0, contents);
    const question = moveQuestion(before, settings);
    const answer = question ? await ask(question) : 'no';
    if (answer === 'cancel') return false;
    const edit = changeSettings(settings, answer === 'yes');
    const saved = await (connection
      ? changes.edit(connection.id, edit)
      : changes.add(settings, edit(before)));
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
      {contents && <ImportNotice type={type} contents={contents} />}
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
