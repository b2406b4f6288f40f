import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {fakeServer} from '../../testing/fakeServer';
import {
  disconnectNetwork,
  openScreen,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
  restartApp,
} from '../../testing/renderApp';

const IMAGE = {
  source: 'pose.jpg',
  media: {url: 'http://localhost/media/media-1', width: 400, height: 300},
};

function buildArticle(overrides = {}) {
  return {
    id: 'article-1',
    language: 'en',
    title: 'Stiff shoulders',
    category: 'relief',
    supervisor: 'Test Supervisor',
    minutes: 3,
    stepCount: 1,
    cover: null,
    publishedAt: '2027-01-04T03:00:00Z',
    bodyMarkdown: '1. Sit tall.',
    imageDetails: [],
    ...overrides,
  };
}

async function openList(articles) {
  fakeServer.setList('GET /articles', articles);
  const device = await renderApp();
  await pressButton('Self-care');
  await screen.findByText(articles[0].title);
  return device;
}

async function openArticle(overrides = {}) {
  const article = buildArticle(overrides);
  fakeServer.setResponse('GET /articles/article-1', article);
  const device = await openList([article]);
  await pressButton(/Stiff shoulders/);
  await screen.findByText(/general information/);
  return device;
}

it("requests the articles in the app's language", async () => {
  await openList([buildArticle()]);

  expect(fakeServer.listRequests('GET /articles')[0].query.language).toBe('en');
});

it('filters by category without a network', async () => {
  await openList([
    buildArticle(),
    buildArticle({id: 'article-2', title: 'Sleep', category: 'prevention'}),
  ]);
  await disconnectNetwork();

  await pressTab('Prevention');

  expect(screen.getByText(/Stiff shoulders|Sleep/)).toHaveTextContent('Sleep');
});

it.each([
  ['Test Supervisor', 'Supervised by Test Supervisor'],
  [null, 'Not reviewed by an expert'],
])('labels the supervisor %s as "%s"', async (supervisor, expectedLabel) => {
  await openArticle({supervisor});

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it.each([
  ['**注意。**痛みが出たら中止', '注意。'],
  ['次に**「肩井」**を押します', '「肩井」'],
  ['***Stop*** if it hurts', 'Stop'],
])('shows %s in bold, without asterisks', async (bodyMarkdown, boldText) => {
  await openArticle({bodyMarkdown});

  expect(screen.getByText(boldText)).toHaveStyle({fontWeight: 'bold'});
  expect(screen.queryByText(/\*/)).not.toBeOnTheScreen();
});

it('continues the step numbers after a paragraph', async () => {
  await openArticle({bodyMarkdown: '1. Sit.\n\nRest.\n\n2. Stand.\n3. Walk.'});

  expect(
    screen.getAllByText(/^\d$/).map(badge => badge.props.children),
  ).toEqual([1, 2, 3]);
});

it('opens an https link', async () => {
  await openArticle({bodyMarkdown: '[More](https://example.com/more)'});

  await pressControl('link', 'More');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/more');
});

it.each(['http://example.com', 'tel:0000'])(
  'does not link to %s',
  async url => {
    await openArticle({bodyMarkdown: `[More](${url})`});

    expect(screen.queryByRole('link')).not.toBeOnTheScreen();
  },
);

it('shows only the images uploaded with the article', async () => {
  await openArticle({
    bodyMarkdown:
      '![Uploaded](pose.jpg)\n\n![Remote](https://example.com/pose.jpg)',
    imageDetails: [IMAGE],
  });

  expect(await screen.findByRole('img')).toHaveAccessibleName('Uploaded');
});

it('removes a stored article that was withdrawn', async () => {
  const device = await openArticle();
  fakeServer.setError('GET /articles/article-1', 404, 'not_found');
  await restartApp(device);

  await openScreen('ArticleDetail', {articleId: 'article-1'});

  expect(
    await screen.findByText('This is no longer available.'),
  ).toBeOnTheScreen();
});
