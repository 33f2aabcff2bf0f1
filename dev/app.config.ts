// Expo compiles this file alone; tsx lets it import other TypeScript files.
import 'tsx/cjs';

export { default } from '../app.config';
