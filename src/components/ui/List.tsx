import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { layout } from './textStyles';

/** FlashList's default on phones. Its default in a browser is twice that, which would hide blank rows. */
const DRAW_DISTANCE = 250;

/**
 * A recycling list that fills the room it is given. On a phone FlashList counts its own y within
 * its parent as scrolled distance and leaves that much undrawn, so it gets a parent of its own.
 */
export function List<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactNode {
  return (
    <View style={layout.fill}>
      <FlashList drawDistance={DRAW_DISTANCE} {...props} />
    </View>
  );
}
