import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import {
  type IdentifyTask,
  type Task,
  useIdentify,
  useRegisterSearch,
} from '../../hooks/discovery/useExploring';
import { type Form, useForm } from '../../hooks/editing/useForm';
import type { Findings } from '../../maps/search/registerSearch';
import { checkSearch, type SearchDraft, usualRange } from '../../maps/search/searchForm';
import type { SearchPlan } from '../../maps/search/searchPlan';
import { spanBlocks } from '../../maps/search/spanBlocks';
import { type SpanMode, spanModesOf } from '../../maps/search/spanModes';
import { type Span, spanKey } from '../../maps/search/spans';
import { sunSpecBlocks } from '../../maps/sunspec/sunSpecModel';
import type { Connection, NewBlock } from '../../types/model';
import { unitBoundsOf } from '../../values/input/connectionForm';
import { type Marks, useMarks } from './useMarks';

export interface Explorer {
  form: Form<SearchDraft, SearchPlan>;
  /** It gives way to what has been found, until the user asks for it. */
  isFormOpen: boolean;
  /** Null while the form cannot be closed. */
  toggleForm: (() => void) | null;
  /** The one that all findings are of. */
  unitId: number;
  identity: IdentifyTask;
  search: Task<SearchPlan, Findings>;
  untickedModels: Marks<number>;
  untickedSpans: Marks<string>;
  suggestions: Map<Span, SpanMode>;
  /** The spans whose suggestion the user has taken. */
  accepted: Marks<string>;
  hasTicks: boolean;
  identify(): void;
  findRegisters(): void;
  tickedBlocks(): NewBlock[];
}

export function useExplorer(connection: Connection): Explorer {
  const identity = useIdentify(connection);
  const search = useRegisterSearch(connection);
  const form = useForm<SearchDraft, SearchPlan>(
    { unitId: String(connection.defaultUnit), tables: [3, 4], ...usualRange(0) },
    (draft) => checkSearch(draft, unitBoundsOf(connection.target)),
  );
  const [unitId, setUnitId] = useState(connection.defaultUnit);
  const [wantsForm, setFormOpen] = useState(false);
  const untickedModels = useMarks<number>();
  const untickedSpans = useMarks<string>();
  const accepted = useMarks<string>();
  const onArrival = useEffectEvent(() => identity.start(unitId));
  useEffect(() => onArrival(), []);

  const knownModels = identity.found?.models.filter(({ values }) => values.length > 0) ?? [];
  const tickedModels = knownModels.filter(({ address }) => !untickedModels.has(address));
  const spans = search.found?.spans ?? [];
  const tickedSpans = spans.filter((span) => !untickedSpans.has(spanKey(span)));
  const suggestions = spanModesOf(spans);
  const needsForm = form.hasErrors || (knownModels.length === 0 && search.status === 'idle');

  const begin = (start: (plan: SearchPlan) => void) => (): void => {
    const plan = form.submit();
    if (!plan) return setFormOpen(true);
    Keyboard.dismiss();
    for (const task of [identity, search]) {
      if (plan.unitId === unitId) task.cancel();
      else task.clear();
    }
    setUnitId(plan.unitId);
    setFormOpen(false);
    start(plan);
  };

  return {
    form,
    isFormOpen: wantsForm || needsForm,
    toggleForm: needsForm ? null : () => setFormOpen(!wantsForm),
    unitId,
    identity,
    search,
    untickedModels,
    untickedSpans,
    suggestions,
    accepted,
    hasTicks: tickedModels.length + tickedSpans.length > 0,
    identify: begin((plan) => {
      untickedModels.reset();
      identity.start(plan.unitId);
    }),
    findRegisters: begin((plan) => {
      untickedSpans.reset();
      accepted.reset();
      search.start(plan);
    }),
    tickedBlocks: () => [
      ...sunSpecBlocks(tickedModels, unitId),
      ...tickedSpans.flatMap((span) =>
        spanBlocks(span, accepted.has(spanKey(span)) ? suggestions.get(span) : undefined),
      ),
    ],
  };
}
