import {readFileSync} from 'node:fs';
import {join} from 'node:path';

function readProjectFile(path) {
  return readFileSync(join(__dirname, '../../ios', path), 'utf8');
}

// Without it the project still builds, and iOS 27 ends the app at launch.
it('compiles the scene delegate that Info.plist names', () => {
  const [, className] = readProjectFile('Haribiyori/Info.plist').match(
    /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)/,
  );

  expect(readProjectFile('Haribiyori.xcodeproj/project.pbxproj')).toContain(
    `/* ${className}.swift in Sources */,`,
  );
});
