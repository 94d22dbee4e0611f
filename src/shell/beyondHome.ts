// All that Home can do without. The web build makes this file, and whatever only it reaches, into a
// second bundle, so nothing may import it but `later.tsx`.
export { PartyEdit, PartyHub, PartyTool } from './partyScreens';
export { recoverPhotos } from '@/data/photos/intake';
export { ArchiveScreen } from '@/features/archive/ArchiveScreen';
export { ProScreen } from '@/features/pro/ProScreen';
export { SettingsScreen } from '@/features/settings/SettingsScreen';
export { NewPartyScreen } from '@/features/setup/NewPartyScreen';
