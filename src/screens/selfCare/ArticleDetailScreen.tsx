export function ArticleDetailScreen() {
  return null;
}
