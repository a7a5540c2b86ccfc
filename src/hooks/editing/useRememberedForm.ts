import { useEffect, useEffectEvent } from 'react';
import { shallowEqual } from 'react-redux';

import type { Preference } from '../../reducers/preferences';
import type { Checked } from '../../values/input/parsed';
import { usePreference } from '../usePreference';
import { type Form, useForm } from './useForm';

/** A form that opens as it was last submitted or left, also after a restart. */
export function useRememberedForm<Draft extends object, Value>(
  preference: Preference<Draft>,
  check: (draft: Draft) => Checked<Value>,
): Form<Draft, Value> {
  const [remembered, remember] = usePreference(preference);
  const form = useForm(remembered, check);
  const keep = (): void => {
    if (!shallowEqual(form.draft, remembered)) remember(form.draft);
  };
  const onLeave = useEffectEvent(keep);
  useEffect(() => () => onLeave(), []);
  return {
    ...form,
    submit() {
      keep();
      return form.submit();
    },
  };
}
