import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { Task } from '../../hooks/discovery/useExploring';
import type { Findings } from '../../maps/search/registerSearch';
import { notesOn, noteText, problemOf } from '../../maps/search/searchNotes';
import { framingOf } from '../../modbus/link/route';
import type { Target } from '../../types/model';
import { countText } from '../../values/numbers/counts';
import { Fields } from '../forms/Fields';
import { Action } from '../ui/Action';
import { SectionBand } from '../ui/Bands';
import { Progress } from '../ui/Progress';
import { text } from '../ui/textStyles';
import { ProblemBanner } from './ProblemBanner';

interface Props {
  title: string;
  target: Target;
  task: Task<never, Findings>;
  onRetry(): void;
}

function stageText(isRunning: boolean, { fraction, hasAnswered, stoppedBy }: Findings): string {
  const share = `${Math.floor(100 * fraction)}%`;
  if (isRunning) return `Searching: ${hasAnswered ? share : 'no answer yet'}`;
  if (!stoppedBy) return 'Finished';
  return `${stoppedBy.kind === 'cancelled' ? 'Cancelled' : 'Stopped'} at ${share}`;
}

/** The title over what a search finds, with its progress and what it has learnt of the device. */
export function SearchStatus({ title, target, task, onRetry }: Props): ReactNode {
  const { found, status, adapterFailure } = task;
  if (!found) return null;
  const isRunning = status === 'running';
  const notes = notesOn(found).map(noteText).join('\n');
  return (
    <>
      <Progress label="Search progress" fraction={found.fraction} />
      <SectionBand
        title={title}
        detail={`${stageText(isRunning, found)}, ${countText(found.requests, 'request')}`}
      >
        {isRunning && <Action label="Cancel" onPress={task.cancel} />}
      </SectionBand>
      <ProblemBanner
        target={target}
        adapterFailure={adapterFailure}
        problem={problemOf(found, framingOf(target) === 'rtu')}
        onRetry={onRetry}
      />
      {notes !== '' && (
        <Fields>
          <Text style={text.detail}>{notes}</Text>
        </Fields>
      )}
    </>
  );
}
