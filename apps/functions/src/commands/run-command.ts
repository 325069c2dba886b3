import { connectToFirebase, type Firebase } from '../services';

/** Runs an operator's command against the project that `GCLOUD_PROJECT` names. */
export async function runCommand(command: (firebase: Firebase) => Promise<void>): Promise<void> {
  try {
    if (!process.env.GCLOUD_PROJECT) {
      throw new Error('Set GCLOUD_PROJECT to the Firebase project id.');
    }
    await command(connectToFirebase());
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
