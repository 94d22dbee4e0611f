export const WEB_BUILD = 'dist';
/** The production web build, but with the stand-in store from dev/. */
export const TEST_BUILD = '.build/web-test';
/** The production bundles for the web, iOS and Android. */
export const BUNDLES = '.build/bundles';
