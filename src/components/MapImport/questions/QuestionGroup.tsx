import { type ReactNode, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';

import type { LiveReads } from '../../../hooks/maps/useLiveReads';
import type { Question } from '../../../maps/import/questions';
import { RevealField } from '../../forms/FormScroll';
import { SectionBand } from '../../ui/Bands';
import { Banner } from '../../ui/Banner';
import { TickRow } from '../../ui/TickRow';
import { type Example, ExampleLine } from './ExampleLine';

export interface ShownQuestion extends Question {
  choices: (Question['choices'][number] & { examples: Example[] })[];
}

interface Props {
  question: ShownQuestion;
  answer: string | undefined;
  /** The other open questions. Each takes its first choice in the examples. */
  assumed: Question[];
  reads: LiveReads | null;
  scrollsIntoView: boolean;
  onAnswer(answer: string): void;
}

export function examplesOf({ choices }: ShownQuestion): Example[] {
  return choices.flatMap(({ examples }) => examples);
}

export function QuestionGroup({ question, assumed, reads, scrollsIntoView, ...props }: Props): ReactNode {
  const group = useRef<View>(null);
  const reveal = useContext(RevealField);
  useEffect(() => {
    if (scrollsIntoView && group.current) reveal(group.current);
  }, [scrollsIntoView, reveal]);

  const assumptions = assumed.map(({ choices }) => choices[0].label).join('; ');
  const examples = examplesOf(question);
  const readsNothing =
    examples.length > 0 && examples.every(({ row }) => reads?.outcomeOf(row.block)?.ok === false);
  return (
    <View ref={group} collapsable={false} role="radiogroup" aria-label={question.text}>
      <SectionBand
        title={question.text}
        detail={reads && assumptions ? `For now, the examples assume: ${assumptions}` : undefined}
      />
      {reads?.failure === null && readsNothing && assumed.length > 0 && props.answer === undefined && (
        <Banner
          tone="notice"
          message="No answer reads a value yet."
          advice="Pick the likeliest. These examples will follow your later answers."
        />
      )}
      {question.choices.map(({ answer, label, examples: ofAnswer }) => (
        <TickRow
          key={answer}
          role="radio"
          title={label}
          ticked={answer === props.answer}
          onPress={() => props.onAnswer(answer)}
        >
          {ofAnswer.map((example, at) => (
            <ExampleLine key={at} example={example} reads={reads} />
          ))}
        </TickRow>
      ))}
    </View>
  );
}
