import { updateTrending } from '../../apps/functions/src/counts/trending';
import type { Services } from '../../apps/functions/src/services';
import { updateRates } from '../../apps/functions/src/valuation';
import { loadCatalogue } from './catalogue';
import { loadLibraries } from './library';
import { loadListening } from './listening';
import { loadMembers } from './members';

/** Members' data goes in through the app's own API, so the rules and triggers see all of it. */
export async function loadSampleData(services: Services, previewUrl: string): Promise<void> {
  await loadCatalogue(services.db, previewUrl);
  const members = await loadMembers(services);
  await loadListening(members);
  await loadLibraries(members);

  // The emulator runs no schedules.
  await updateTrending(services.db);
  await updateRates(services);
}
