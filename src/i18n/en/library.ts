export const library = {
  filter: 'Filter by skill',
  all: 'All',
  readingTime: '{{minutes}} min read',
  relatedDrills: 'Related drills',
  sources: 'Sources',
};
