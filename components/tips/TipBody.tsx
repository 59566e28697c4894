import { StyleSheet } from 'react-native';
import Markdown from 'react-native-markdown-display';
import { colors } from '@/lib/theme/colors';

const markdownStyles = StyleSheet.create({
  body: { color: colors.foreground, fontSize: 16, lineHeight: 24, gap: 12 },
  paragraph: { marginTop: 0, marginBottom: 0 },
  strong: { color: colors.lilac, fontWeight: '600' },
  list_item: { marginVertical: 2 },
});

export function TipBody({ markdown }: { markdown: string }) {
  return <Markdown style={markdownStyles}>{markdown}</Markdown>;
}
