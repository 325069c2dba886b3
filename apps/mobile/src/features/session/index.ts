export { SessionProvider, useSession, useSessionStore } from './SessionProvider';
