// SKELETON
import type { LocalDependencies } from '@fach/fakes/server/create-local-dependencies';
import type { DemoMarketplace } from './demo-marketplace.ts';

export async function createDemoCandidateActivity(
  _dependencies: LocalDependencies,
  _marketplace: DemoMarketplace,
): Promise<void> {}
