import { type ReactNode, useState } from 'react';

import { Action } from '../ui/Action';

interface Props {
  label: string;
  startsOpen: boolean;
  hasError: boolean;
  children: ReactNode;
}

/** Fields that few people need. An error opens them, and only the user closes them. */
export function FoldedFields({ label, startsOpen, hasError, children }: Props): ReactNode {
  const [isOpen, setOpen] = useState(startsOpen);
  if (hasError && !isOpen) setOpen(true);
  return (
    <>
      <Action
        label={label}
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        disabled={hasError}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && children}
    </>
  );
}
