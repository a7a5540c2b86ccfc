import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { usePartSearch } from '../../hooks/discovery/useExploring';
import { useSaveBlocks } from '../../hooks/editing/useSaveBlocks';
import { replaceWithParts } from '../../maps/search/splitBlock';
import type { Block, Connection, ReadRange } from '../../types/model';
import { unitTitle } from '../../values/connections/units';
import { countText } from '../../values/numbers/counts';
import { placeText, sameRange } from '../../values/registers/addressing';
import { splitQuestion } from '../BlockEditor/blockQuestions';
import { agrees, useQuestion } from '../dialogs/useQuestion';
import { Fields } from '../forms/Fields';
import { FormScroll } from '../forms/FormScroll';
import { Action } from '../ui/Action';
import { HeadBand } from '../ui/Bands';
import { BottomBar } from '../ui/BottomBar';
import { OfflineBanner } from '../ui/OfflineBanner';
import { text } from '../ui/textStyles';
import { LatchNote } from './LatchNote';
import { SearchStatus } from './SearchStatus';

const PURPOSE =
  'This finds the addresses of the block that the device serves, and makes blocks of those. Aliases and other settings stay with their registers.';

function rangeText({ functionCode, startAddress, quantity }: ReadRange): string {
  return placeText(functionCode, startAddress, quantity);
}

function whyNotSplit(block: Block, parts: Block[], readable: ReadRange[]): string | null {
  if (parts.length > 0)
    return sameRange(parts[0], block) ? 'The device now serves the whole block, so it needs no split.' : null;
  if (readable.length === 0)
    return 'The device serves none of these addresses. Check the block’s function code, and whether its manual counts from 1.';
  return `The device serves ${readable.map(rangeText).join(', ').toLowerCase()}, but its values start elsewhere than the block’s. Check the block’s start address and display mode.`;
}

export function Split({ connection, block }: { connection: Connection; block: Block }): ReactNode {
  const { target } = connection;
  const search = usePartSearch(connection);
  const [isSaving, saveBlocks] = useSaveBlocks();
  const [dialog, ask] = useQuestion();
  const { parts, spans = [] } = search.found ?? {};
  const obstacle = parts && whyNotSplit(block, parts, spans);
  const start = (): void => search.start(block);
  const split = (into: Block[]): Promise<void> =>
    saveBlocks(connection.id, async () =>
      (await agrees(ask, splitQuestion(block, into))) ? replaceWithParts(block.id, into) : null,
    );

  return (
    <>
      <FormScroll>
        {target.type === 'tcp' && <OfflineBanner />}
        <HeadBand icon="content-cut" title={rangeText(block)} detail={unitTitle(connection, block.unitId)} />
        <SearchStatus
          title={`Readable parts: ${(parts ?? spans).length}`}
          target={target}
          task={search}
          onRetry={start}
        />
        <Fields>
          {search.status === 'idle' && <Text style={text.body}>{PURPOSE}</Text>}
          {(parts ?? spans).map((part) => (
            <Text key={part.startAddress} style={text.strong}>
              {rangeText(part)}
            </Text>
          ))}
          {obstacle && <Text style={text.body}>{obstacle}</Text>}
        </Fields>
      </FormScroll>
      {search.status === 'idle' && <LatchNote />}
      <BottomBar column>
        {parts && !obstacle ? (
          <Action
            look="filled"
            label={`Replace with ${countText(parts.length, 'block')}`}
            disabled={isSaving}
            onPress={() => void split(parts)}
          />
        ) : (
          <Action
            look="filled"
            label="Find the holes"
            disabled={search.status === 'running'}
            onPress={start}
          />
        )}
      </BottomBar>
      {dialog}
    </>
  );
}
