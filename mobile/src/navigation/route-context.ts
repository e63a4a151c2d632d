// Only Metro implements `require.context`, so it has a module of its own that Jest can replace.
export const routeContext = require.context('../app');
