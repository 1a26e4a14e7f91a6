import { Lexer } from 'marked';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../utils/theme';
import Divider from '../Divider';
import Text from '../Text';
import MarkdownText from './MarkdownText';

function Paragraph({ tokens, raw }) {
  return <Text variant="reading">{tokens ? <MarkdownText tokens={tokens} /> : raw.trim()}</Text>;
}

function Heading({ tokens, depth }) {
  return (
    <Text variant={depth <= 2 ? 'serifHeading' : 'strong'} heading={3} style={styles.heading}>
      <MarkdownText tokens={tokens} />
    </Text>
  );
}

function List({ items, ordered, start }) {
  return (
    <View role="list" style={styles.list}>
      {items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <Text variant="reading" color="accent">
            {ordered ? `${start + index}.` : '•'}
          </Text>
          <Blocks tokens={item.tokens} style={styles.itemBody} />
        </View>
      ))}
    </View>
  );
}

const Quote = ({ tokens }) => <Blocks tokens={tokens} style={styles.quote} />;
const Rule = () => <Divider />;

const BLOCKS = { heading: Heading, list: List, blockquote: Quote, hr: Rule };
const UNSEEN = ['space', 'def'];

function Blocks({ tokens, style }) {
  return (
    <View style={[styles.blocks, style]}>
      {tokens
        .filter(({ type }) => !UNSEEN.includes(type))
        .map((token, index) => {
          const Block = BLOCKS[token.type] ?? Paragraph;
          return <Block key={index} {...token} />;
        })}
    </View>
  );
}

/** Markdown as native text. Nothing in it becomes HTML, runs or is fetched: a picture shows as its description. */
export default function Markdown({ source }) {
  return <Blocks tokens={useMemo(() => Lexer.lex(source), [source])} />;
}

const styles = StyleSheet.create({
  blocks: { gap: space.md },
  heading: { marginTop: space.sm },
  list: { gap: space.sm },
  item: { flexDirection: 'row', gap: space.sm },
  itemBody: { flex: 1, gap: space.sm },
  quote: { borderLeftWidth: 3, borderLeftColor: colors.rose, paddingLeft: space.md },
});
