/* eslint-disable @typescript-eslint/no-require-imports */
// First, or Fast Refresh does not work in a browser. An import would make tsc check its JavaScript.
require('@expo/metro-runtime');
require('./app/start');
