import {transformFileSync} from '@babel/core';
import {runInNewContext} from 'node:vm';
import {NativeModules} from 'react-native';
import {getApiUrl} from './apiUrl';

function setScriptUrl(scriptURL) {
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({scriptURL});
}

/** Compiles apiUrl.ts as a release build does, and runs it. */
function getReleaseApiUrl(configuredUrl) {
  jest.replaceProperty(process, 'env', {
    ...process.env,
    HARIBIYORI_API_URL: configuredUrl,
  });
  const {code} = transformFileSync(require.resolve('./apiUrl'), {
    envName: 'production',
  });
  const exports = {};
  runInNewContext(code, {exports, require, __DEV__: false});
  return exports.getApiUrl();
}

describe('a debug build', () => {
  it.each(['localhost', '10.0.2.2', '192.168.1.20'])(
    "uses Metro's host %s",
    host => {
      setScriptUrl(`http://${host}:8081/index.bundle?platform=android`);

      expect(getApiUrl()).toBe(`http://${host}:8000`);
    },
  );

  it('fails when the bundle does not come from Metro', () => {
    setScriptUrl('file:///Haribiyori.app/main.jsbundle');

    expect(getApiUrl).toThrow('must load its bundle from Metro');
  });
});

describe('a release build', () => {
  it.each([
    ['https://api.example.com', 'https://api.example.com'],
    [' HTTPS://API.example.com/ ', 'https://api.example.com'],
    ['https://example.com:8443/api/', 'https://example.com:8443/api'],
  ])('takes %j as %s', (configuredUrl, expectedUrl) => {
    expect(getReleaseApiUrl(configuredUrl)).toBe(expectedUrl);
  });

  it.each([undefined, 'api.example.com', 'http://api.example.com'])(
    'fails for %s',
    configuredUrl => {
      expect(() => getReleaseApiUrl(configuredUrl)).toThrow(
        'HARIBIYORI_API_URL must be an https:// URL',
      );
    },
  );
});
