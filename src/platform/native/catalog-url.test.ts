import { resolveCatalogUrl } from './catalog-url';

test('development uses the host that serves the bundle', () => {
  const url = resolveCatalogUrl({ developmentHostUri: 'laptop.test:8081', isDevelopment: true });

  expect(url).toBe('http://laptop.test:8080');
});

test('a configured URL overrides the development host', () => {
  const url = resolveCatalogUrl({
    configuredUrl: 'https://tunnel.example/',
    developmentHostUri: 'laptop.test:8081',
    isDevelopment: true,
  });

  expect(url).toBe('https://tunnel.example');
});

test.each([undefined, 'http://catalog.example'])(
  'a release refuses the URL %s',
  (configuredUrl) => {
    expect(() => resolveCatalogUrl({ configuredUrl, isDevelopment: false })).toThrow('https://');
  },
);
