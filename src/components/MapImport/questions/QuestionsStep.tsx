import { type ReactNode, useMemo } from 'react';
import { Text, View } from 'react-native';

import { useLiveReads } from '../../../hooks/useLiveReads';
import type { MapDraft } from '../../../maps/import/draft';
import { examplesFor } from '../../../maps/import/preview';
import { type Answers, type Question, questionsOf } from '../../../maps/import/questions';
import type { ConnectionSettings } from '../../../types/model';
import type { Parsed } from '../../../values/input/parsed';
import { countText } from '../../../values/numbers/counts';
import { FORM_SCROLLING } from '../../forms/Fields';
import { FormScroll } from '../../forms/FormScroll';
import { Action } from '../../ui/Action';
import { SectionBand } from '../../ui/Bands';
import { BottomBar } from '../../ui/BottomBar';
import { text } from '../../ui/textStyles';
import { TickRow } from '../../ui/TickRow';
import { type Example, ExampleLine, exampleOf } from './ExampleLine';
import { LiveSource } from './LiveSource';

interface ShownQuestion extends Question {
  choices: (Question['choices'][number] & { examples: Example[] })[];
}

function questionsWithExamples(draft: MapDraft, answers: Answers, unitId: number): ShownQuestion[] {
  return questionsOf(draft, answers).map((question) => ({
    ...question,
    choices: question.choices.map((choice) => ({
      ...choice,
      examples: examplesFor(draft, answers, question.id, choice.answer).map((value) =>
        exampleOf(value, unitId),
      ),
    })),
  }));
}

/** A question that is still open takes its first choice in the examples of the others. */
function assumptions(open: Question[]): string | undefined {
  return open.length > 0
    ? `The examples assume: ${open.map(({ choices }) => choices[0].label).join('; ')}`
    : undefined;
}

interface Props {
  draft: Parsed<MapDraft>;
  answers: Answers;
  device: ConnectionSettings | null;
  isSaved: boolean;
  onAnswers(answers: Answers): void;
  onDevice(device: ConnectionSettings): void;
  onDone(): void;
  /** Above the questions. */
  children: ReactNode;
}

export function QuestionsStep({ draft, answers, device, ...props }: Props): ReactNode {
  const unitId = device?.defaultUnit ?? 1;
  const questions = useMemo(
    () => (draft.ok ? questionsWithExamples(draft.value, answers, unitId) : []),
    [draft, answers, unitId],
  );
  const examples = questions.flatMap(({ choices }) => choices.flatMap((choice) => choice.examples));
  const reads = useLiveReads(
    device,
    examples.flatMap(({ blocks }) => blocks),
  );
  const open = questions.filter(({ id, choices }) => !choices.some(({ answer }) => answer === answers[id]));

  return (
    <>
      <FormScroll {...FORM_SCROLLING}>
        {props.children}
        {questions.length > 0 && (
          <LiveSource device={device} isSaved={props.isSaved} reads={reads} onChange={props.onDevice} />
        )}
        {questions.map(({ id, text: title, choices }) => (
          <View key={id} role="radiogroup" aria-label={title}>
            <SectionBand title={title} detail={assumptions(open.filter((other) => other.id !== id))} />
            {choices.map((choice) => (
              <TickRow
                key={choice.answer}
                role="radio"
                title={choice.label}
                ticked={answers[id] === choice.answer}
                onPress={() => props.onAnswers({ ...answers, [id]: choice.answer })}
              >
                {choice.examples.map((example, at) => (
                  <ExampleLine key={at} example={example} reads={device && !reads.failure ? reads : null} />
                ))}
              </TickRow>
            ))}
          </View>
        ))}
      </FormScroll>
      <BottomBar column>
        {!draft.ok && <Text style={text.failure}>{draft.error}</Text>}
        {open.length > 0 && (
          <Text style={text.detail}>{`${countText(open.length, 'question')} to answer`}</Text>
        )}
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
