import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { space, TOUCH_SIZE } from '../../constants/metrics';
import { Action } from '../ui/Action';
import { Icon, type IconName } from '../ui/Icon';
import { layout, text } from '../ui/textStyles';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  icon: IconName;
  run(): void;
}

interface Props {
  title: string;
  items: MenuItem[];
  onClose(): void;
}

export function MenuSheet({ title, items, onClose }: Props): ReactNode {
  return (
    <Portal>
      <Sheet title={title} onDismiss={onClose} actions={<Action label="Cancel" onPress={onClose} />}>
        <View role="menu">
          {items.map(({ label, icon, run }) => (
            <Pressable
              key={label}
              role="menuitem"
              aria-label={label}
              style={({ pressed }) => [styles.item, pressed && layout.pressed]}
              onPress={() => {
                onClose();
                run();
              }}
            >
              <Icon name={icon} />
              <Text style={[text.body, layout.shrink]}>{label}</Text>
            </Pressable>
          ))}
        </View>
      </Sheet>
    </Portal>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.medium },
});
