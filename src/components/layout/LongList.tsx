import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Activity, type ReactElement, type Ref } from 'react';
import { Platform } from 'react-native';

/** A list that draws only the rows in view, whatever their heights. */
export function LongList<Row>(props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }): ReactElement {
  const focused = useIsFocused();
  const list = <FlashList maintainVisibleContentPosition={{ disabled: true }} {...props} />;
  if (Platform.OS !== 'web') return list;

  // A browser gives a covered screen no size, and the list would draw every row in trying to fill it.
  // A hidden list goes on asking for rows that have gone, so the key starts it afresh.
  return (
    <Activity key={props.data?.length} mode={focused ? 'visible' : 'hidden'}>
      {list}
    </Activity>
  );
}
