import { importCommand } from './importCommand.js';

export default importCommand({
  name: 'import-addresses',
  description: 'add OpenAddresses points, so that a street address finds its building',
  load: async () => (await import('../importers/addresses.js')).addressImporter,
});
