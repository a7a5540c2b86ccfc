import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useRoutes } from '../../hooks/useRoutes';
import { agrees, DISCARD_QUESTION, useQuestion } from '../dialogs/useQuestion';

/** The button, the swipe and Android's Back. A finished import leaves by other actions. */
const BACK_ACTIONS = ['GO_BACK', 'POP'];

/** Has Back go to the step before, if there is one, and ask before work is lost. Render what it returns. */
export function useBackStep(losesWork: boolean, stepBack?: () => void): ReactNode {
  const navigation = useRoutes();
  const [question, ask] = useQuestion();
  usePreventRemove(losesWork || stepBack !== undefined, async ({ data: { action } }) => {
    const leave = (): void => navigation.dispatch(action);
    if (!BACK_ACTIONS.includes(action.type)) leave();
    else if (await agrees(ask, losesWork ? DISCARD_QUESTION : null)) (stepBack ?? leave)();
  });
  return question;
}
