import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode, RefObject } from 'react';

import { useRoutes } from '../../hooks/useRoutes';
import { useDiscardGuard } from './useQuestion';

/** The button, the swipe and Android's Back. A finished import leaves by other actions. */
const BACK_ACTIONS = ['GO_BACK', 'POP'];

interface Step {
  losesWork?: boolean;
  /** In place of leaving the screen. */
  stepBack?(): void;
  /** Lets a screen leave that has saved since its last render. */
  hasSaved?: RefObject<boolean>;
}

/** Has Back go to the step before, if there is one, and ask before work is lost. Render what it returns. */
export function useBackStep({ losesWork = false, stepBack, hasSaved }: Step): ReactNode {
  const navigation = useRoutes();
  const [question, discardAnd] = useDiscardGuard(losesWork);
  usePreventRemove(losesWork || stepBack !== undefined, ({ data: { action } }) => {
    const leave = (): void => navigation.dispatch(action);
    if (hasSaved?.current || !BACK_ACTIONS.includes(action.type)) leave();
    else discardAnd(stepBack ?? leave);
  });
  return question;
}
