import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import Markdown, { type ASTNode, type RenderRules } from 'react-native-markdown-display';

import { AppText } from '@/components/text/AppText';
import { FONT_FAMILIES } from '@/lib/design/typography';

import { ArticleLink } from './ArticleLink';

type ArticleBodyProps = {
  markdown: string;
};

function getNodeText(node: ASTNode): string {
  return node.type === 'text' ? node.content : node.children.map(getNodeText).join('');
}

/** Returns the link that is the whole content of `node`, if there is one. */
function findSoleLink(node: ASTNode): ASTNode | null {
  if (node.type === 'link') return node;
  const [firstChild] = node.children;
  return firstChild && node.children.length === 1 ? findSoleLink(firstChild) : null;
}

function renderLink(node: ASTNode, variant: 'inline' | 'row'): ReactNode {
  return (
    <ArticleLink
      key={node.key}
      variant={variant}
      url={node.attributes.href}
      text={getNodeText(node)}
    />
  );
}

function renderListItem(node: ASTNode, children: ReactNode[], [list]: ASTNode[]): ReactNode {
  const soleLink = findSoleLink(node);
  if (soleLink) return renderLink(soleLink, 'row');

  const isOrdered = list?.type === 'ordered_list';
  return (
    <View key={node.key} className="flex-row gap-1">
      <AppText aria-hidden={!isOrdered} color="primary" className="min-w-5">
        {isOrdered ? `${node.index + 1}.` : '•'}
      </AppText>
      <View className="flex-1">{children}</View>
    </View>
  );
}

const RENDER_RULES: RenderRules = {
  body: (node, children) => (
    <View key={node.key} className="gap-3.5">
      {children}
    </View>
  ),
  heading2: (node) => (
    <AppText key={node.key} role="heading" variant="heading" className="pt-3">
      {getNodeText(node)}
    </AppText>
  ),
  heading3: (node) => (
    <AppText key={node.key} role="heading" variant="strong" className="pt-1">
      {getNodeText(node)}
    </AppText>
  ),
  paragraph: (node, children) => <View key={node.key}>{children}</View>,
  bullet_list: (node, children) => (
    <View key={node.key} className="gap-2">
      {children}
    </View>
  ),
  ordered_list: (node, children) => (
    <View key={node.key} className="gap-2">
      {children}
    </View>
  ),
  list_item: renderListItem,
  textgroup: (node, children) => <AppText key={node.key}>{children}</AppText>,
  strong: (node, children) => (
    <Text key={node.key} style={{ fontFamily: FONT_FAMILIES.bodyStrong }}>
      {children}
    </Text>
  ),
  link: (node) => renderLink(node, 'inline'),
  text: (node) => node.content,
};

/** The library's default parser has the typographer on, which curls the articles' ASCII quotes. */
export function ArticleBody({ markdown }: ArticleBodyProps): ReactNode {
  return <Markdown rules={RENDER_RULES}>{markdown}</Markdown>;
}
