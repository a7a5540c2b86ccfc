import { type ReactNode, useMemo, useState } from 'react';
import { Text } from 'react-native';

import { useLiveReads } from '../../../hooks/maps/useLiveReads';
import type { Answers, QuestionId } from '../../../maps/import/answers';
import type { MapDraft } from '../../../maps/import/draft';
import { examplesFor } from '../../../maps/import/preview';
import { type Question, questionsOf } from '../../../maps/import/questions';
import type { ConnectionSettings } from '../../../types/model';
import type { Parsed } from '../../../values/input/parsed';
import { FORM_SCROLLING } from '../../forms/Fields';
import { FormScroll } from '../../forms/FormScroll';
import { Action } from '../../ui/Action';
import { BottomBar } from '../../ui/BottomBar';
import { text } from '../../ui/textStyles';
import { exampleOf } from './ExampleLine';
import { LiveSource } from './LiveSource';
import { examplesOf, QuestionGroup, type ShownQuestion } from './QuestionGroup';

function withExamples(
  question: Question,
  draft: MapDraft,
  answers: Answers,
  device: Props['device'],
): ShownQuestion {
  const choices = question.choices.map((choice) => ({
    ...choice,
    examples: examplesFor(draft, answers, question.id, choice.answer).flatMap(
      (value) => exampleOf(value, device) ?? [],
    ),
  }));
  return { ...question, choices };
}

/** Only the first open question is shown, as its answer may settle the others or change their examples. */
function sortQuestions(
  draft: Parsed<MapDraft>,
  answers: Answers,
  device: Props['device'],
): { shown: ShownQuestion[]; open: Question[] } {
  if (!draft.ok) return { shown: [], open: [] };
  const all = questionsOf(draft.value, answers);
  const open = all.filter(({ id, choices }) => !choices.some(({ answer }) => answer === answers[id]));
  const shown = all.filter((question) => !open.includes(question, 1));
  return { open, shown: shown.map((question) => withExamples(question, draft.value, answers, device)) };
}

interface Props {
  draft: Parsed<MapDraft>;
  answers: Answers;
  device: ConnectionSettings | null;
  isSaved: boolean;
  onAnswer(id: QuestionId, answer: string): void;
  onDevice(device: ConnectionSettings): void;
  onDone(): void;
  /** Above the questions. */
  children: ReactNode;
}

export function QuestionsStep({ draft, answers, device, ...props }: Props): ReactNode {
  const { shown, open } = useMemo(() => sortQuestions(draft, answers, device), [draft, answers, device]);
  const reads = useLiveReads(
    device,
    shown.flatMap(examplesOf).flatMap(({ blocks }) => blocks),
  );
  // An answer leads on to the next question. A change of columns must not scroll them away.
  const [lastAnswered, setLastAnswered] = useState<Parsed<MapDraft> | null>(null);

  return (
    <>
      <FormScroll {...FORM_SCROLLING}>
        {props.children}
        {shown.length > 0 && (
          <LiveSource
            hasOwnUnits={draft.ok && draft.value.unitIds.length > 1}
            device={device}
            isSaved={props.isSaved}
            reads={reads}
            onChange={props.onDevice}
          />
        )}
        {shown.map((question) => (
          <QuestionGroup
            key={question.id}
            question={question}
            answer={answers[question.id]}
            assumed={open.filter(({ id }) => id !== question.id)}
            reads={device && reads}
            scrollsIntoView={lastAnswered === draft && question.id === open[0]?.id}
            onAnswer={(answer) => {
              setLastAnswered(draft);
              props.onAnswer(question.id, answer);
            }}
          />
        ))}
      </FormScroll>
      <BottomBar column>
        {!draft.ok && <Text style={text.failure}>{draft.error}</Text>}
        {open.length > 0 && <Text style={text.detail}>Pick an answer</Text>}
        <Action
          look="filled"
          label="Preview"
          disabled={!draft.ok || open.length > 0}
          onPress={props.onDone}
        />
      </BottomBar>
    </>
  );
}
