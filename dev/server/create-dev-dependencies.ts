import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { createLocalDependencies, type LocalDependencies } from '@fach/fakes/server/create-local-dependencies';
import { getDevelopmentDatabaseUrl } from './local-databases.ts';

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? '127.0.0.1';
}

export function createDevDependencies(): LocalDependencies {
  return createLocalDependencies({
    DATABASE_URL: getDevelopmentDatabaseUrl(),
    FILE_DIRECTORY: path.join(import.meta.dirname, '../../.data/files'),
    // A phone on the same network reaches the API, and its download links, at this machine's address.
    HOST: '0.0.0.0',
    PUBLIC_URL: `http://${findLanAddress()}:3000`,
    OPERATOR_EMAILS: 'operator@example.com',
  });
}
