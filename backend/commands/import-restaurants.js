import { importCommand } from './importCommand.js';

export default importCommand({
  name: 'import-restaurants',
  description: 'add listings from OpenStreetMap GeoJSON or from CSV; never a fee',
  load: async () => (await import('../importers/restaurants.js')).restaurantImporter,
});
