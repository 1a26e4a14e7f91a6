import { decodeHTMLStrict } from 'entities/decode';
import { StyleSheet, Text as NativeText } from 'react-native';
import { isSafeLink, openLink } from '../../services/links';
import { colors } from '../../utils/theme';

function Span({ token: { type, text = '', tokens, href: typedHref, autolink } }) {
  if (type === 'br') return '\n';
  // Markup that we do not draw, such as HTML, is shown as it was typed.
  const words = type === 'text' ? decodeHTMLStrict(text) : text;
  const content = tokens ? <MarkdownText tokens={tokens} /> : words.replaceAll('\n', ' ');
  const href = type === 'link' && (autolink ? typedHref : decodeHTMLStrict(typedHref));
  const link = href &&
    isSafeLink(href) && { role: 'link', onPress: () => openLink(href), style: styles.anchor };
  return (
    <NativeText style={styles[type]} {...link}>
      {content}
    </NativeText>
  );
}

/** Inline Markdown tokens, as text that takes its size from the Text around it. */
export default function MarkdownText({ tokens }) {
  return tokens.map((token, index) => <Span key={index} token={token} />);
}

const styles = StyleSheet.create({
  strong: { fontWeight: '700' },
  em: { fontStyle: 'italic' },
  del: { textDecorationLine: 'line-through' },
  codespan: { backgroundColor: colors.inset },
  anchor: { color: colors.accent, textDecorationLine: 'underline' },
});
