/** What the entry point handed in, for code outside React. `configureServices` fills it; components call `useDevice`. */
export const deviceServices = {};
