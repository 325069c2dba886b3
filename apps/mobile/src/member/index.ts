export { estimateKey } from './estimates';
export { MemberProvider, useMember, useMyProfile } from './MemberProvider';
export { useAlbumSummary } from './useAlbumSummary';
export { useLastKnown } from './useLastKnown';
export { useEntries, useLibrary, useListEditor } from './useLibrary';
export { useOwnIds } from './useOwnIds';
export { usePreferences } from './usePreferences';
