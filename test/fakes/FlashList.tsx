import { type Ref, useImperativeHandle } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

const ignoreScroll = async () => {};

/** Renders every item at once. */
export function FlashList<Item>({
  ref,
  ...listProps
}: FlatListProps<Item> & { ref?: Ref<unknown> }) {
  useImperativeHandle(ref, () => ({
    scrollToEnd: ignoreScroll,
    scrollToIndex: ignoreScroll,
    scrollToOffset: ignoreScroll,
    scrollToTop: ignoreScroll,
  }));
  return (
    <FlatList
      {...listProps}
      initialScrollIndex={undefined}
      maintainVisibleContentPosition={undefined}
      initialNumToRender={listProps.data?.length}
    />
  );
}
