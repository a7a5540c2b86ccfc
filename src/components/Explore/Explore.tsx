import type { ReactNode } from 'react';

import type { SearchPlan } from '../../maps/search/searchPlan';
import { spanKey } from '../../maps/search/spans';
import type { Connection } from '../../types/model';
import { unitTitle } from '../../values/connections/units';
import { spanText, TABLES } from '../../values/registers/addressing';
import { AboveKeyboard, FORM_SCROLLING } from '../forms/Fields';
import { FormScroll } from '../forms/FormScroll';
import { Action } from '../ui/Action';
import { SectionBand } from '../ui/Bands';
import { BottomBar } from '../ui/BottomBar';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { OfflineBanner } from '../ui/OfflineBanner';
import { DeviceHead } from './DeviceHead';
import { ExploreActions } from './ExploreActions';
import { LatchNote } from './LatchNote';
import { ModelList } from './ModelList';
import { SearchForm } from './SearchForm';
import { SearchStatus } from './SearchStatus';
import { SpanRow } from './SpanRow';
import { type Explorer, useExplorer } from './useExplorer';

interface Props {
  connection: Connection;
  explorer: Explorer;
}

function planText(connection: Connection, { unitId, tables, first, last }: SearchPlan): string {
  const names = tables.map((code) => TABLES[code].short).join(', ');
  return `${unitTitle(connection, unitId)}: ${names} ${spanText(first, last + 1 - first)}`;
}

function Head({ connection, explorer }: Props): ReactNode {
  const { form, isFormOpen, identity, search } = explorer;
  const { found } = search;
  const showsFindings = found !== null && !isFormOpen;
  return (
    <>
      {connection.target.type === 'tcp' && <OfflineBanner />}
      <DeviceHead
        connection={connection}
        task={identity}
        unitId={explorer.unitId}
        isBrief={showsFindings}
        unitField={form.bind('unitId')}
        onIdentify={explorer.identify}
      />
      <ModelList models={identity.found?.models ?? []} unticked={explorer.untickedModels} />
      <SectionBand
        title="Find registers"
        detail={showsFindings ? planText(connection, found.plan) : undefined}
      >
        {explorer.toggleForm && (
          <Action label={isFormOpen ? 'Hide' : found ? 'Change' : 'Set up'} onPress={explorer.toggleForm} />
        )}
      </SectionBand>
      {isFormOpen && <SearchForm form={form} />}
      <SearchStatus
        title={`Readable spans: ${found?.spans.length}`}
        target={connection.target}
        task={search}
        onRetry={explorer.findRegisters}
      />
    </>
  );
}

export function Explore({ connection }: { connection: Connection }): ReactNode {
  const explorer = useExplorer(connection);
  const { status, found } = explorer.search;
  const nothingFound = (
    <EmptyState
      icon="magnify-close"
      title="Nothing readable here"
      advice="Tap Change, and try another start, table or unit."
    />
  );
  return (
    <AboveKeyboard>
      <List
        {...FORM_SCROLLING}
        renderScrollComponent={FormScroll}
        data={found?.spans}
        keyExtractor={spanKey}
        renderItem={({ item }) => (
          <SpanRow
            span={item}
            suggestion={explorer.suggestions.get(item)}
            unticked={explorer.untickedSpans}
            accepted={explorer.accepted}
          />
        )}
        ListHeaderComponent={<Head connection={connection} explorer={explorer} />}
        ListEmptyComponent={status === 'done' && !found?.stoppedBy ? nothingFound : null}
      />
      {explorer.isFormOpen && <LatchNote />}
      <BottomBar column>
        <ExploreActions connection={connection} explorer={explorer} />
      </BottomBar>
    </AboveKeyboard>
  );
}
