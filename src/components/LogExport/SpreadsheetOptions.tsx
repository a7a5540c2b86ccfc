import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { Portal } from 'react-native-paper';

import { usePreference } from '../../hooks/usePreference';
import type { Preference } from '../../reducers/preferences';
import type { Separator } from '../../values/logs/sheet/cells';
import { RadioGroup } from '../dialogs/RadioGroup';
import { Sheet } from '../dialogs/Sheet';
import { Action } from '../ui/Action';
import { text } from '../ui/textStyles';
import { TickRow } from '../ui/TickRow';

export const EXPORT_FOR_SPREADSHEET = 'Export for a spreadsheet';

const SEPARATOR: Preference<Separator> = { name: 'spreadsheet-separator', initial: ',' };

const CHOICES: { separator: Separator; title: string; example: string }[] = [
  { separator: ',', title: 'Commas, decimal points', example: '229.5,49.98' },
  { separator: ';', title: 'Semicolons, decimal commas', example: '229,5;49,98' },
];

interface Props {
  startText: string;
  onShare(separator: Separator): void;
  onClose(): void;
}

export function SpreadsheetOptions({ startText, onShare, onClose }: Props): ReactNode {
  const [chosen, choose] = usePreference(SEPARATOR);
  const share = (): void => {
    onClose();
    onShare(chosen);
  };
  const actions = (
    <>
      <Action look="filled" label="Share" onPress={share} />
      <Action label="Cancel" onPress={onClose} />
    </>
  );
  return (
    <Portal>
      <Sheet title={EXPORT_FOR_SPREADSHEET} onDismiss={onClose} actions={actions}>
        <Text
          style={text.body}
        >{`The log of ${startText}, with one line a cycle and one column a value.`}</Text>
        <RadioGroup label="Separators">
          {CHOICES.map(({ separator, title, example }) => (
            <TickRow
              key={separator}
              role="radio"
              title={title}
              detail={example}
              ticked={separator === chosen}
              onPress={() => choose(separator)}
            />
          ))}
        </RadioGroup>
        <Text style={text.detail}>In LibreOffice, tick “Detect special numbers” to chart by time.</Text>
      </Sheet>
    </Portal>
  );
}
