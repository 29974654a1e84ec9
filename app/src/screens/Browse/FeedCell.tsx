import { useFlashListContext } from '@shopify/flash-list';
import { View, type ViewProps } from 'react-native';

/**
 * A cell reports its size some time after it is drawn. If a class has left the list meanwhile, its row may be
 * gone, and FlashList then throws outside any error boundary, which closes the app (Shopify/flash-list#2291).
 */
export function FeedCell({ index, onLayout, ...view }: ViewProps & { index: number }) {
  const list = useFlashListContext();
  return <View {...view} onLayout={(event) => list?.getRef()?.getLayout(index) && onLayout?.(event)} />;
}
