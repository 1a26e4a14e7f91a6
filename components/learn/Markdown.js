import { Lexer } from 'marked';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { colors, space } from '../../utils/theme';
import Divider from '../Divider';
import Icon from '../Icon';
import Text from '../Text';
import MarkdownTable from './MarkdownTable';
import MarkdownText from './MarkdownText';

function Paragraph({ tokens, text }) {
  return <Text variant="reading">{tokens ? <MarkdownText tokens={tokens} /> : text.trim()}</Text>;
}

function Heading({ tokens, depth }) {
  return (
    <Text variant={depth <= 2 ? 'serifHeading' : 'strong'} heading={3} style={styles.heading}>
      <MarkdownText tokens={tokens} />
    </Text>
  );
}

function Marker({ item: { task, checked }, number }) {
  if (task) {
    return (
      <View
        accessible
        role="img"
        aria-label={t(checked ? 'learn.taskDone' : 'learn.taskOpen')}
        style={styles.tick}
      >
        <Icon name={checked ? 'checkbox' : 'square-outline'} />
      </View>
    );
  }
  return (
    <Text variant="reading" color="accent">
      {number === undefined ? '•' : `${number}.`}
    </Text>
  );
}

function List({ items, ordered, start }) {
  return (
    <View role="list" style={styles.list}>
      {items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <Marker item={item} number={ordered ? start + index : undefined} />
          <Blocks tokens={item.tokens} style={styles.itemBody} />
        </View>
      ))}
    </View>
  );
}

const Quote = ({ tokens }) => <Blocks tokens={tokens} style={styles.quote} />;
const Rule = () => <Divider />;

const BLOCKS = { heading: Heading, list: List, blockquote: Quote, hr: Rule, table: MarkdownTable };
const UNSEEN = ['space', 'def', 'checkbox'];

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
  tick: { paddingTop: space.xs },
  itemBody: { flex: 1, gap: space.sm },
  quote: { borderLeftWidth: 3, borderLeftColor: colors.rose, paddingLeft: space.md },
});
