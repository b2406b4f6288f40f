import {Linking, Text, View} from 'react-native';
import type {RenderFunction, RenderRules} from 'react-native-markdown-display';
import type {ArticleImageRead} from '../../api/generated';
import {i18n} from '../../i18n';
import {showToast} from '../../utils/toasts';
import {ArticleImage} from './ArticleImage';
import {ArticleListItem} from './ArticleListItem';
import {removeMarkerPadding} from './markdown';

async function openLink(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch {
    showToast({type: 'error', title: i18n.t('articles.linkFailed')});
  }
}

const renderLink: RenderFunction = ({key, attributes: {href}}, children) =>
  /^https:\/\//i.test(href) ? (
    <Text key={key} role="link" onPress={() => openLink(href)}>
      {children}
    </Text>
  ) : (
    <Text key={key}>{children}</Text>
  );

const renderHeading: RenderFunction = ({key}, children) => (
  <View key={key} accessible role="heading">
    {children}
  </View>
);

const renderText: RenderFunction = (
  {key, content},
  _children,
  _parents,
  _styles,
  inheritedStyle,
) => (
  <Text key={key} style={inheritedStyle}>
    {removeMarkerPadding(content)}
  </Text>
);

const renderListItem: RenderFunction = ({key, index}, children, [list]) => (
  <ArticleListItem
    key={key}
    stepNumber={
      list?.type === 'ordered_list'
        ? (list.attributes.start ?? 1) + index
        : undefined
    }>
    {children}
  </ArticleListItem>
);

/** Only `images`, those uploaded with the article, are shown: no other host is contacted. */
export function createRenderRules(images: ArticleImageRead[]): RenderRules {
  return {
    heading1: renderHeading,
    heading2: renderHeading,
    heading3: renderHeading,
    link: renderLink,
    blocklink: renderLink,
    list_item: renderListItem,
    text: renderText,
    image: ({key, attributes: {src, alt}}) => {
      const image = images.find(({source}) => source === src);
      return (
        image && <ArticleImage key={key} media={image.media} label={alt} />
      );
    },
  };
}
