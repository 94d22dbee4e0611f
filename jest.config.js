// A zone whose clocks change, whatever the machine's own.
process.env.TZ = 'Europe/London';

/** Runs the phone code paths, the `.native` files among them, with the native modules mocked. */
function phone(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test/phone'],
    testMatch: ['<rootDir>/test/phone/*.test.{ts,tsx}'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          presets: ['expo/internal/babel-preset'],
          plugins: ['@babel/plugin-transform-dynamic-import'],
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/mocks.tsx'],
    moduleNameMapper: {
      '\\.webp$': '<rootDir>/assets/brand/favicon.png',
      // Metro takes the source here. The prebuilt copy has lost its worklets.
      '^react-native-gesture-handler/(ReanimatedSwipeable)$':
        'react-native-gesture-handler/src/components/$1',
      '^#test/(.*)$': '<rootDir>/test/$1',
      '^@/(assets|modules)/(.*)$': '<rootDir>/$1/$2',
      '^@/(.*)$': '<rootDir>/src/$1',
    },
  };
}

module.exports = { projects: [phone('ios'), phone('android')], testTimeout: 120_000 };
