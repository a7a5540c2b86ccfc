import { type ReactNode, useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { space } from '../../constants/metrics';
import type { Form } from '../../hooks/editing/useForm';
import { useSaveOnce } from '../../hooks/editing/useSaveOnce';
import { useRoutes } from '../../hooks/useRoutes';
import { useBackStep } from '../dialogs/useBackStep';
import { type Ask, useQuestion } from '../dialogs/useQuestion';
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
  const [question, ask] = useQuestion();
  const [, saveOnce] = useSaveOnce();
  const hasSaved = useRef(false);
  const discardQuestion = useBackStep({ losesWork: form.isDirty, hasSaved });

  const saveAnd = async (goOn: () => void): Promise<void> => {
    const saved = await saveOnce(async () => {
      const value = form.submit();
      return value !== null && save(value, ask);
    });
    if (!saved) return;
    hasSaved.current = true;
    goOn();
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
      {discardQuestion}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.medium },
  main: { flexGrow: 1 },
});
