import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MarkdownIt, stringToTokens, tokensToAST, type ASTNode } from 'react-native-markdown-display';
import { Text } from '@/components/ui';
import { colors, space, type TextVariant } from '@/theme';
import { closeOpenMarks } from './openMarks';

// HTML stays text. The library's own renderer is passed over: it fetches images, opens links, and gives every
// node a new key on each pass, which would rebuild the whole answer for each piece that arrives.
const markdown = MarkdownIt({ html: false, breaks: true }).disable(['table', 'code', 'lheading']);

function inline(nodes: ASTNode[], variant: TextVariant): ReactNode[] {
  return nodes.flatMap(({ type, content, children }, index): ReactNode[] => {
    if (type === 'image') return [];
    if (type === 'softbreak' || type === 'hardbreak') return ['\n'];
    if (type === 'strong' || type === 'em') {
      const inner = type === 'strong' ? 'strong' : variant;
      return [
        <Text key={index} variant={inner} tone={type === 'em' ? 'lavender' : 'text'}>
          {inline(children, inner)}
        </Text>,
      ];
    }
    // Markdown leaves a pair unparsed when it touches Chinese or Japanese punctuation.
    return children.length > 0 ? inline(children, variant) : [content.replaceAll('**', '')];
  });
}

function Block({ node }: { node: ASTNode }): ReactNode {
  const { type, children, content, attributes } = node;
  if (type === 'hr') return null;
  if (type === 'fence') return <Text selectable>{content.trimEnd()}</Text>;
  if (type === 'blockquote') return <Blocks nodes={children} style={styles.quote} />;
  if (type === 'bullet_list' || type === 'ordered_list') {
    return (
      <View role="list" style={styles.list}>
        {children.map((item, index) => (
          <View key={index} role="listitem" style={styles.item}>
            <Text tone="gold" aria-hidden={type === 'bullet_list'}>
              {type === 'bullet_list' ? '•' : `${Number(attributes.start ?? 1) + index}.`}
            </Text>
            <Blocks nodes={item.children} style={styles.itemBody} />
          </View>
        ))}
      </View>
    );
  }
  const variant = type.startsWith('heading') ? 'strong' : 'body';
  return (
    <Text variant={variant} selectable>
      {inline(children, variant)}
    </Text>
  );
}

function Blocks({ nodes, style }: { nodes: ASTNode[]; style?: object }): ReactElement {
  return (
    <View style={[styles.blocks, style]}>
      {nodes.map((node, index) => (
        <Block key={index} node={node} />
      ))}
    </View>
  );
}

/** Bold cannot close between a stop and a letter, and no space follows a Chinese or Japanese stop. */
const stopsOutsideBold = (text: string): string => text.replace(/\*\*([^*\n]+?)([。！？]?)\*\*/g, '**$1**$2');

const parse = (text: string): ASTNode[] => tokensToAST(stringToTokens(stopsOutsideBold(text), markdown));

/** An answer's text. Nothing in it can be pressed, run or fetched. */
export function Markdown({ text, unfinished }: { text: string; unfinished: boolean }): ReactElement {
  return <Blocks nodes={parse(unfinished ? closeOpenMarks(text) : text)} />;
}

function plain({ type, content, children }: ASTNode): string {
  if (type === 'image') return '';
  if (type === 'softbreak' || type === 'hardbreak') return '\n';
  const inner = children.length > 0 ? children.map(plain).join('') : content;
  if (type === 'list_item') return `• ${inner.trim()}\n`;
  if (type.endsWith('_list')) return `${inner}\n`;
  return type === 'paragraph' || type.startsWith('heading') ? `${inner}\n\n` : inner;
}

/** An answer without its marks, for the clipboard and the screen reader. */
export const plainText = (text: string): string => parse(text).map(plain).join('').trim();

const styles = StyleSheet.create({
  blocks: { gap: space.md },
  list: { gap: 6 },
  item: { flexDirection: 'row', gap: space.sm },
  itemBody: { flex: 1, gap: space.xs },
  quote: { paddingLeft: space.md, borderLeftWidth: 2, borderLeftColor: colors.goldLine },
});
