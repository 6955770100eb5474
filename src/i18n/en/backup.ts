export const backup = {
  recovery: {
    title: 'Your data could not be read',
    body: 'Nothing has been changed or deleted. This is often temporary, so try again first.',
  },
};
