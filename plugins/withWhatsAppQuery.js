const { withAndroidManifest } = require('expo/config-plugins');

const VIEW_WHATSAPP = {
  action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
  data: [{ $: { 'android:scheme': 'whatsapp' } }],
};

/**
 * From Android 11, `canOpenURL` answers false for a scheme that the manifest does not declare.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withWhatsAppQuery(config) {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const queries = manifest.queries ?? [];
    const declared = queries
      .flatMap((query) => query.intent ?? [])
      .flatMap((intent) => intent.data ?? [])
      .some((data) => data.$['android:scheme'] === 'whatsapp');
    // Prebuild also runs over a manifest that it wrote before.
    if (!declared) manifest.queries = [...queries, { intent: [VIEW_WHATSAPP] }];
    return mod;
  });
};
