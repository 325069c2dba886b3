export { SessionProvider, useSession, useSessionStore } from './SessionProvider';
export type { Session } from './SessionStore';
