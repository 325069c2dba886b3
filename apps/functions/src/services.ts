import type { ExchangeRates } from '@cratefold/contracts';
import { initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { GlobalOptions } from 'firebase-functions/v2';

export interface Firebase {
  db: Firestore;
  auth: Auth;
}

export interface Mailer {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export interface Translator {
  /** Takes base language codes, such as `pt`. Rejects when it cannot translate. */
  translate(text: string, languages: { from: string; to: string }): Promise<string>;
}

/** What the Functions need from outside. Each entry point builds one. */
export interface Services extends Firebase {
  publicUrl(): string;
  mailer: Mailer;
  translator: Translator;
  /** Null when no source of rates is configured. */
  fetchRates(): Promise<ExchangeRates | null>;
  /** The secrets that a Function must be granted in order to use each service. */
  secrets: Record<'mailer' | 'translator', GlobalOptions['secrets']>;
}

/** Connects to the project, or the emulators, that the environment names. */
export function connectToFirebase(): Firebase {
  const app = initializeApp();
  return { db: getFirestore(app), auth: getAuth(app) };
}
