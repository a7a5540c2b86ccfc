import { type ReactNode, useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/metrics';
import { Action } from '../ui/Action';
import { RevealField } from './FormScroll';

interface Props {
  label: string;
  startsOpen: boolean;
  hasError: boolean;
  /** A change of this moves the fields, which are then scrolled back into view. */
  movedBy?: unknown;
  children: ReactNode;
}

/** Fields that few people need. An error opens them, and only the user closes them. */
export function FoldedFields({ label, startsOpen, hasError, movedBy, children }: Props): ReactNode {
  const [isOpen, setOpen] = useState(startsOpen);
  if (hasError && !isOpen) setOpen(true);

  const fields = useRef<View>(null);
  const isMounted = useRef(false);
  const reveal = useContext(RevealField);
  useEffect(() => {
    if (isMounted.current && fields.current) reveal(fields.current);
    isMounted.current = true;
  }, [isOpen, movedBy, reveal]);

  return (
    <>
      <Action
        label={label}
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        disabled={hasError}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <View ref={fields} collapsable={false} style={styles.fields}>
          {children}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.medium } });
