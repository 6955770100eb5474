import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Markdown, { hasParents, type RenderRules } from 'react-native-markdown-display';

import { AppText } from '@/components/AppText';
import { SPACING, useLanguage } from '@/components/theme';

/** Larger and more widely spaced than interface text, for long passages. */
const PROSE_STYLES = StyleSheet.create({
  en: { fontSize: 17, lineHeight: 27 },
  zh: { fontSize: 17, lineHeight: 30 },
});

function Prose({ isStrong, children }: { isStrong?: boolean; children: ReactNode }) {
  const language = useLanguage();
  return (
    <AppText variant={isStrong ? 'bodyStrong' : 'body'} style={PROSE_STYLES[language]}>
      {children}
    </AppText>
  );
}

/** One rule per node type that `Article.body` allows, so that no default style applies. */
const RULES: RenderRules = {
  body: (node, children) => (
    <View key={node.key} testID="article-body" style={styles.body}>
      {children}
    </View>
  ),
  heading2: (node, children) => (
    <AppText key={node.key} role="heading" variant="heading" style={styles.heading}>
      {children}
    </AppText>
  ),
  paragraph: (_node, children) => children,
  bullet_list: (node, children) => (
    <View key={node.key} role="list" style={styles.list}>
      {children}
    </View>
  ),
  list_item: (node, children) => (
    <View key={node.key} role="listitem" style={styles.listItem}>
      <View aria-hidden>
        <Prose isStrong>•</Prose>
      </View>
      <View style={styles.listItemText}>{children}</View>
    </View>
  ),
  textgroup: (node, children, parents) =>
    hasParents(parents, 'heading2') ? children : <Prose key={node.key}>{children}</Prose>,
  strong: (node, children) => (
    <Prose key={node.key} isStrong>
      {children}
    </Prose>
  ),
  text: (node) => node.content,
};

export function ArticleBody({ markdown }: { markdown: string }) {
  return <Markdown rules={RULES}>{markdown}</Markdown>;
}

const styles = StyleSheet.create({
  body: { gap: SPACING.lg },
  heading: { marginTop: SPACING.lg, marginBottom: -SPACING.xs },
  list: { gap: SPACING.md },
  listItem: { flexDirection: 'row', gap: SPACING.md },
  listItemText: { flex: 1 },
});
