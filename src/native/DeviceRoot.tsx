// The web needs none of the providers that phones do.
export { Fragment as DeviceRoot } from 'react';
