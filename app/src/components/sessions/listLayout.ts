import { StyleSheet } from 'react-native';
import { space } from '@/theme';

/** Rows carry their own margin, because a virtualized list does not measure a container's `gap`. */
export const listStyles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.edge, paddingBottom: space.xxl },
  row: { marginTop: space.md },
});

/** The first render fills one screen of cards, and `windowSize` screen heights stay mounted. */
export const VIRTUALIZATION_PROPS = { initialNumToRender: 7, windowSize: 7 } as const;
