import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { space } from '../../constants/metrics';
import { useAttempt } from '../../hooks/useAttempt';
import type { Form } from '../../hooks/useForm';
import { useRoutes } from '../../hooks/useRoutes';
import { type Ask, DISCARD_QUESTION, useQuestion } from '../dialogs/useQuestion';
import { Action } from '../ui/Action';
import { BottomBar } from '../ui/BottomBar';
import { text } from '../ui/textStyles';
import { AboveKeyboard, FORM_SCROLLING } from './Fields';
import { FormScroll } from './FormScroll';

interface Props<Draft, Value> {
  form: Form<Draft, Value>;
  /** Resolves to false if the user backed out of a question. */
  save(value: Value, ask: Ask): Promise<boolean>;
  /** After Save. Without it, the screen goes back. */
  leave?(): void;
  /** Adds "Save and next", which calls this in place of leaving. */
  next?(): void;
  children: ReactNode;
}

/** A form screen: scrolls above the keyboard, saves once, and asks before dropping edits. */
export function Editor<Draft, Value>({ form, save, leave, next, children }: Props<Draft, Value>): ReactNode {
  const navigation = useRoutes();
  const attempt = useAttempt();
  const [question, ask] = useQuestion();
  const stage = useRef<'editing' | 'saving' | 'saved'>('editing');

  usePreventRemove(form.isDirty, async ({ data }) => {
    if (stage.current === 'saved' || (await ask(DISCARD_QUESTION)) === 'yes')
      navigation.dispatch(data.action);
  });

  const saveAnd = async (goOn: () => void): Promise<void> => {
    const value = stage.current === 'editing' ? form.submit() : null;
    if (value === null) return;
    stage.current = 'saving';
    let saved = false;
    await attempt('save', async () => (saved = await save(value, ask)));
    stage.current = saved ? 'saved' : 'editing';
    if (saved) goOn();
  };

  return (
    <AboveKeyboard>
      <FormScroll {...FORM_SCROLLING}>{children}</FormScroll>
      <BottomBar column>
        {form.hasErrors && <Text style={text.failure}>Not saved: check the marked fields.</Text>}
        <View style={styles.actions}>
          {next && <Action label="Save and next" onPress={() => saveAnd(next)} />}
          <View style={styles.main}>
            <Action look="filled" label="Save" onPress={() => saveAnd(leave ?? navigation.goBack)} />
          </View>
        </View>
      </BottomBar>
      {question}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.medium },
  main: { flexGrow: 1 },
});
