import { execFileSync } from 'node:child_process';

// What the config plugins would write into the native projects.
const { ios, android } = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: `${__dirname}/..`, encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1' } },
  ),
)._internal.modResults;

test('the iOS app adopts the scene life cycle', () => {
  expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toEqual({
    UIWindowSceneSessionRoleApplication: [
      expect.objectContaining({ UISceneDelegateClassName: expect.stringMatching(/SceneDelegate/) }),
    ],
  });
});

test('Android’s date picker follows the dark theme', () => {
  const pickers = android.styles.resources.style.filter(({ $ }) => $.name.startsWith('DatePicker'));
  expect(pickers.map(({ $ }) => $.parent)).toEqual(['Theme.AppCompat.DayNight.Dialog']);
});
