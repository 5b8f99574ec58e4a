import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Activity, type ReactElement, type Ref } from 'react';
import { Platform } from 'react-native';

/** A list that draws only the rows in view, whatever their heights. */
export function LongList<Row>(props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }): ReactElement {
  // A browser gives a covered screen no size, and the list would draw every row in trying to fill it.
  const covered = !useIsFocused() && Platform.OS === 'web';
  return (
    <Activity mode={covered ? 'hidden' : 'visible'}>
      <FlashList maintainVisibleContentPosition={{ disabled: true }} {...props} />
    </Activity>
  );
}
