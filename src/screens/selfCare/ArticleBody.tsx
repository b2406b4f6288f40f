import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import Markdown from 'react-native-markdown-display';
import type {ArticleRead} from '../../api/generated';
import {radius, typography, type Theme} from '../../theme/tokens';
import {useStyles} from '../../theme/useTheme';
import {markdownParser, padBoldMarkers} from './markdown';
import {createRenderRules} from './renderRules';

export function ArticleBody({article}: {article: ArticleRead}) {
  const styles = useStyles(createStyles);
  // The library remounts the whole text when `rules` changes.
  const rules = useMemo(
    () => createRenderRules(article.imageDetails),
    [article.imageDetails],
  );
  return (
    <Markdown
      markdownit={markdownParser}
      rules={rules}
      style={styles}
      mergeStyle={false}>
      {padBoldMarkers(article.bodyMarkdown)}
    </Markdown>
  );
}

function createStyles({colors}: Theme) {
  const subheading = {fontWeight: '700'} as const;
  return StyleSheet.create({
    body: {...typography.body, lineHeight: 26, gap: 12, color: colors.text},
    paragraph: {gap: 8},
    heading1: typography.heading,
    heading2: typography.heading,
    heading3: subheading,
    heading4: subheading,
    heading5: subheading,
    heading6: subheading,
    ordered_list: {gap: 12},
    bullet_list: {gap: 4},
    blockquote: {
      gap: 8,
      padding: 12,
      borderRadius: radius.control,
      backgroundColor: colors.warningTint,
      color: colors.warning,
      ...typography.secondary,
    },
    hr: {height: 1, backgroundColor: colors.border},
    link: {color: colors.linkText, textDecorationLine: 'underline'},
  });
}
