import { type ReactNode, useMemo } from 'react';

import { onEachUnit } from '../../../maps/addContents';
import { blocksFor } from '../../../maps/blocksFor';
import type { MapDraft } from '../../../maps/import/draft';
import { previewMap } from '../../../maps/import/preview';
import type { Answers } from '../../../maps/import/questions';
import type { Connection, ConnectionSettings, NewBlock } from '../../../types/model';
import { FieldPair, Fields } from '../../forms/Fields';
import { TextField } from '../../forms/TextField';
import { FinishBar } from '../FinishBar';
import { parseUnits, UnitsField, unitsLabel } from '../UnitsField';
import { isUnroundedFloat, parseDecimals, parseLimit, type Picks, rounded } from './picks';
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
  const { target, defaultUnit: liveUnit = 1 } = device ?? {};
  const unitsText = picks.units ?? String(liveUnit);
  const units = parseUnits(unitsText, target);
  const limit = parseLimit(picks.limit);
  const decimals = parseDecimals(picks.decimals);
  const unitIds = units.ok ? units.value : [];
  const maxQuantity = limit.ok ? limit.value : Infinity;
  const places = decimals.ok ? decimals.value : null;

  const preview = useMemo(() => previewMap(draft, answers), [draft, answers]);
  const hasFloats = useMemo(() => preview.rows.some(({ value }) => isUnroundedFloat(value)), [preview]);
  // Of one unit only, as the units that were typed may make far more blocks than fit.
  const blocks = useMemo(() => {
    const listed = preview.rows.map(({ value }) => value);
    const ticked = listed
      .filter((_, at) => !unticked.has(preview.rows[at].line))
      .map((value) => rounded(value, places));
    return blocksFor(ticked, { unitIds: [liveUnit], listed, maxQuantity });
  }, [preview, unticked, liveUnit, maxQuantity, places]);

  const problem = (): string | null => {
    if (!units.ok) return `${unitsLabel(target)}: ${units.error}`;
    if (!limit.ok) return `${LIMIT_LABEL}: ${limit.error}`;
    if (hasFloats && !decimals.ok) return `${DECIMALS_LABEL}: ${decimals.error}`;
    if (preview.rows.length === 0) return 'No row can be taken. Go back to change the columns or an answer.';
    return blocks.length === 0 ? 'Tick at least one value.' : null;
  };

  return (
    <>
      <PreviewList preview={preview} unticked={unticked} onChange={(lines) => onChange({ unticked: lines })}>
        <Fields>
          <FieldPair>
            <UnitsField target={target} value={unitsText} onChange={(text) => onChange({ units: text })} />
            <TextField
              label={LIMIT_LABEL}
              keys="digits"
              hint="Optional, in registers"
              value={picks.limit}
              error={limit.ok ? undefined : limit.error}
              refusals={0}
              onChange={(text) => onChange({ limit: text })}
            />
            {hasFloats && (
              <TextField
                label={DECIMALS_LABEL}
                keys="digits"
                hint="Optional: 2 shows 228.22. Logs keep every digit."
                value={picks.decimals}
                error={decimals.ok ? undefined : decimals.error}
                refusals={0}
                onChange={(text) => onChange({ decimals: text })}
              />
            )}
          </FieldPair>
        </Fields>
        {unitIds.includes(liveUnit) && <TrialRead device={device} blocks={blocks} />}
      </PreviewList>
      <FinishBar
        connection={connection}
        blockCount={blocks.length * unitIds.length}
        skippedCount={preview.skipped.length}
        problem={problem()}
        onFinish={() => onFinish(onEachUnit(blocks, unitIds))}
      />
    </>
  );
}
