import { type ReactNode, useMemo } from 'react';

import type { FieldBinding } from '../../../hooks/editing/useForm';
import { onEachUnit } from '../../../maps/addContents';
import type { Answers } from '../../../maps/import/answers';
import type { MapDraft } from '../../../maps/import/draft';
import { previewMap } from '../../../maps/import/preview';
import type { Connection, ConnectionSettings, NewBlock } from '../../../types/model';
import { DEFAULT_UNIT } from '../../../values/input/connectionForm';
import { FieldPair, Fields } from '../../forms/Fields';
import { TextField } from '../../forms/TextField';
import { FinishBar } from '../FinishBar';
import { parseUnits, UnitsField, unitsLabel } from '../UnitsField';
import { isUnroundedFloat, parseDecimals, parseLimit, type Picks, usePickedBlocks } from './picks';
import { PreviewList } from './PreviewList';
import { TrialRead } from './TrialRead';

const LIMIT_LABEL = 'Request limit';
const DECIMALS_LABEL = 'Float decimals';

interface Props {
  draft: MapDraft;
  answers: Answers;
  connection: Connection | undefined;
  device: ConnectionSettings | null;
  picks: Picks;
  onChange(changes: Partial<Picks>): void;
  onFinish(blocks: NewBlock[]): void;
}

export function PreviewStep(props: Props): ReactNode {
  const { draft, answers, connection, device, picks, onChange, onFinish } = props;
  const { unticked } = picks;
  const { target, defaultUnit: liveUnit = draft.unitIds[0] ?? DEFAULT_UNIT } = device ?? {};
  const hasOwnUnits = draft.unitIds.length > 1;
  const limit = parseLimit(picks.limit);
  const decimals = parseDecimals(picks.decimals);

  const preview = useMemo(() => previewMap(draft, answers), [draft, answers]);
  const hasFloats = useMemo(() => preview.rows.some(({ value }) => isUnroundedFloat(value)), [preview]);
  // Not yet copied to the units that were typed, which may make far more blocks than fit.
  const blocks = usePickedBlocks(preview, picks, hasOwnUnits ? null : liveUnit);

  const unitsText = picks.units ?? String(liveUnit);
  const units = parseUnits(
    hasOwnUnits ? [...new Set(blocks.map(({ unitId }) => unitId))].join(' ') : unitsText,
    target,
  );
  const unitIds = units.ok ? units.value : [];

  const errors = {
    limit: limit.ok ? undefined : limit.error,
    decimals: decimals.ok ? undefined : decimals.error,
  };
  const bind = (name: keyof typeof errors): FieldBinding<string> => ({
    value: picks[name],
    error: errors[name],
    refusals: 0,
    onChange: (text) => onChange({ [name]: text }),
  });
  const problem = (): string | null => {
    if (!limit.ok) return `${LIMIT_LABEL}: ${limit.error}`;
    if (hasFloats && !decimals.ok) return `${DECIMALS_LABEL}: ${decimals.error}`;
    if (preview.rows.length === 0) return 'No row can be taken. Go back to change the columns or an answer.';
    if (blocks.length === 0) return 'Tick at least one value.';
    return units.ok ? null : `${unitsLabel(target)}: ${units.error}`;
  };

  return (
    <>
      <PreviewList preview={preview} unticked={unticked} onChange={(lines) => onChange({ unticked: lines })}>
        <Fields>
          <FieldPair>
            {!hasOwnUnits && (
              <UnitsField target={target} value={unitsText} onChange={(text) => onChange({ units: text })} />
            )}
            <TextField label={LIMIT_LABEL} keys="digits" hint="Optional, in registers" {...bind('limit')} />
            {hasFloats && (
              <TextField
                label={DECIMALS_LABEL}
                keys="digits"
                hint="Optional: 2 shows 228.22. Logs keep every digit."
                {...bind('decimals')}
              />
            )}
          </FieldPair>
        </Fields>
        <TrialRead device={device} blocks={blocks.filter(({ unitId }) => unitIds.includes(unitId))} />
      </PreviewList>
      <FinishBar
        connection={connection}
        blocks={blocks}
        unitIds={hasOwnUnits ? null : unitIds}
        skippedCount={preview.skipped.length}
        problem={problem()}
        onFinish={() => onFinish(hasOwnUnits ? blocks : onEachUnit(blocks, unitIds))}
      />
    </>
  );
}
